import { needsPassword, routes, type Invitation, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '@/components/form';
import { Button, confirm, Fact, Loaded, Screen, Section } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useSave';
import { useScope } from '@/hooks/useScope';
import { useOpen, useParams } from '@/navigation/useOpen';
import { ChangeGrantSheet } from '../components/ChangeGrantSheet';
import { InvitationSheet } from '../components/InvitationSheet';
import { TransferSheet } from '../components/TransferSheet';
import { useRoleName, useStoreNames } from '../wording';

function MemberActions({ member }: { member: Membership }) {
  const { t } = useTranslation(['team', 'common']);
  const { open, back, canOpen } = useOpen();
  const { can, membership } = useScope();
  const { run } = useAction();
  const [password, setPassword] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const [isTransferring, setIsTransferring] = useState(false);
  const [invitation, setInvitation] = useState<Invitation>();
  const { id, mayResend } = member;
  const mayRemove = can('members.manage') && member.status === 'active' && id !== membership.id;
  const end = async () => {
    const label = t(mayResend ? 'revoke' : 'common:remove');
    if (
      !(await confirm({
        icon: 'person-remove-outline',
        title: label,
        confirmLabel: label,
        detail: mayResend ? t('revokeDetail') : t('removeDetail', { name: member.name }),
      }))
    )
      return;
    if (
      await run((send) =>
        mayResend ? send(routes.revokeInvite, { id }) : send(routes.removeMembership, { id, password }),
      )
    )
      back();
  };
  return (
    <>
      {can('members.manage') && <Button label={t('common:edit')} onPress={() => setIsEditing(true)} />}
      {canOpen('AccessLog') && (
        <Button kind="outline" label={t('history')} onPress={() => open('AccessLog', { membershipId: id })} />
      )}
      {mayRemove && <Button kind="outline" label={t('transfer')} onPress={() => setIsTransferring(true)} />}
      {isTransferring && <TransferSheet heir={member} onClose={() => setIsTransferring(false)} />}
      {(mayRemove || mayResend) && needsPassword({ before: member.role, after: null, ofSelf: false }) && (
        <TextBox kind="password" label={t('password')} value={password} onChangeText={setPassword} />
      )}
      {mayResend && (
        <Button
          kind="outline"
          label={t('resend')}
          onPress={() => run(async (send) => setInvitation(await send(routes.resendInvite, { id, password })))}
        />
      )}
      {(mayRemove || mayResend) && (
        <Button kind="danger" label={t(mayResend ? 'revoke' : 'common:remove')} onPress={end} />
      )}
      {isEditing && <ChangeGrantSheet member={member} onClose={() => setIsEditing(false)} />}
      {invitation && <InvitationSheet invitation={invitation} onClose={() => setInvitation(undefined)} />}
    </>
  );
}

export function MemberScreen() {
  const { t } = useTranslation(['team', 'common']);
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const reading = useRead(routes.getMembership, { id: useParams<'Member'>().id });
  return (
    <Screen title={reading.data?.name ?? t(reading.data ? 'invited' : 'common:screens.Team')}>
      <Loaded reading={reading}>
        {(member) => (
          <>
            <Section>
              <Fact label={t('common:email')} value={member.email ?? ''} />
              <Fact label={t('role')} value={roleName(member.role)} />
              <Fact label={t('stores')} value={storeNames(member.storeIds)} />
            </Section>
            <MemberActions member={member} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
