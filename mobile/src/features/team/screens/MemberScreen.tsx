import { invitableRoles, routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Initial, Loaded, Screen, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useOpen, useParams } from '@/navigation/useOpen';
import { ChangeGrantSheet } from '../components/ChangeGrantSheet';
import { GrantSection } from '../components/GrantSection';
import { InvitationSection } from '../components/InvitationSection';
import { LeaveButton } from '../components/LeaveButton';
import { MemberHistory } from '../components/MemberHistory';
import { MemberPills } from '../components/MemberPills';
import { OwnerActions } from '../components/OwnerActions';
import { nameOf } from '../members';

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
  const { t } = useTranslation('team');
  const { open } = useOpen();
  const scope = useScope();
  const [isChanging, setIsChanging] = useState(false);
  const { id, status, email, role, storeIds } = member;
  const manages = scope.can('members.manage');
  const isSelf = id === scope.membership.id;
  return (
    <>
      <Identity member={member} />
      {status === 'invited' && <InvitationSection member={member} />}
      {status !== 'removed' && (
        <GrantSection grant={member}>
          {manages && <Button label={t('change')} onPress={() => setIsChanging(true)} />}
        </GrantSection>
      )}
      {status === 'removed' && email && invitableRoles(scope.role).includes(role) && (
        <Button
          icon="mail-outline"
          label={t('inviteAgain')}
          onPress={() => open('Invite', { email, role, storeIds })}
        />
      )}
      {manages && <MemberHistory membershipId={id} />}
      {isSelf ? <LeaveButton /> : manages && status === 'active' && <OwnerActions member={member} />}
      {isChanging && <ChangeGrantSheet member={member} onClose={() => setIsChanging(false)} />}
    </>
  );
}

export function MemberScreen() {
  const { t } = useTranslation('team');
  const reading = useRead(routes.getMembership, { id: useParams<'Member'>().id }, { live: true });
  return (
    <Screen title={t('member')} onRefresh={reading.refetch}>
      <Loaded reading={reading}>{(member) => <MemberDetail member={member} />}</Loaded>
    </Screen>
  );
}
