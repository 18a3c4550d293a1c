import { routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Initial, Loaded, Screen, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';
import { ChangeGrantSheet } from '../components/change-grant-sheet';
import { CoverSection } from '../components/cover-section';
import { GrantSection } from '../components/grant-section';
import { InvitationSection } from '../components/invitation-section';
import { LeaveButton } from '../components/leave-button';
import { MemberHistory } from '../components/member-history';
import { MemberPills } from '../components/member-pills';
import { OwnerActions } from '../components/owner-actions';
import { nameOf } from '../members';
import { useRoles } from '../use-roles';

function Identity({ member }: { member: Membership }) {
  const name = useFormat().person(nameOf(member));
  return (
    <Section>
      <View className="flex-row items-center gap-3">
        <Initial of={name} />
        <View className="flex-1 gap-0.5">
          <Text kind="heading">{name}</Text>
          {member.name && member.email ? (
            <Text kind="small" selectable>
              {member.email}
            </Text>
          ) : null}
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <MemberPills member={member} />
          </View>
        </View>
      </View>
    </Section>
  );
}

function MemberDetail({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const { open, canOpen } = useOpen();
  const scope = useScope();
  const [isChanging, setIsChanging] = useState(false);
  const { id, status, email, role, roleId, storeIds } = member;
  const { grantOf } = useRoles();
  const manages = scope.can('members.manage');
  const isSelf = id === scope.membership.id;
  return (
    <>
      <Identity member={member} />
      {status === 'invited' && <InvitationSection member={member} />}
      {status !== 'removed' && (
        <GrantSection grant={grantOf(member)}>
          {manages && <Button label={t('change')} onPress={() => setIsChanging(true)} />}
        </GrantSection>
      )}
      {status === 'active' && <CoverSection member={member} />}
      {status === 'removed' && email && member.mayInviteAgain && canOpen('Invite') && (
        <Button
          icon="mail-outline"
          label={t('inviteAgain')}
          onPress={() => open('Invite', { email, role, roleId, storeIds })}
        />
      )}
      {manages && <MemberHistory membershipId={id} />}
      {isSelf ? <LeaveButton /> : manages && status === 'active' && <OwnerActions member={member} />}
      {isChanging && <ChangeGrantSheet member={member} onClose={() => setIsChanging(false)} />}
    </>
  );
}

export function MemberScreen() {
  const { t } = useTranslation('members');
  const reading = useRead(routes.getMembership, { id: useParams<'Member'>().id }, { live: true });
  return (
    <Screen title={t('member')} onRefresh={reading.refetch}>
      <Loaded reading={reading}>{(member) => <MemberDetail member={member} />}</Loaded>
    </Screen>
  );
}
