import { needsPassword, routes, type Invitation, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';
import { hasExpired } from '../members';
import { ConfirmationDialog } from './confirmation-dialog';
import { InvitationSheet } from './invitation-sheet';

export function InvitationSection({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const { back } = useOpen();
  const format = useFormat();
  const [asking, setAsking] = useState<'resend' | 'revoke'>();
  const [resent, setResent] = useState<Invitation>();
  const { id, role, roleId, storeIds, expiresAt, mayResend } = member;
  const close = () => setAsking(undefined);
  return (
    <Section
      title={t('invitation')}
      detail={t(hasExpired(member) ? 'expiredAt' : 'expiresAt', { time: format.dateTime(expiresAt ?? '') })}
    >
      {mayResend && (
        <View className="flex-row gap-3">
          <Button kind="danger" label={t('revoke')} onPress={() => setAsking('revoke')} className="flex-1" />
          <Button kind="outline" label={t('resend')} onPress={() => setAsking('resend')} className="flex-1" />
        </View>
      )}
      {asking === 'resend' && (
        <ConfirmationDialog
          icon="mail-outline"
          title={t('resendTitle')}
          detail={t('resendDetail')}
          confirmLabel={t('resend')}
          asksPassword={needsPassword({ before: null, after: role, ofSelf: false })}
          act={(send, password) => send(routes.resendInvite, { id, password, expected: { role, roleId, storeIds } })}
          onDone={setResent}
          onClose={close}
        />
      )}
      {asking === 'revoke' && (
        <ConfirmationDialog
          icon="close-circle-outline"
          title={t('revokeTitle')}
          detail={t('revokeDetail')}
          confirmLabel={t('revoke')}
          act={(send) => send(routes.revokeInvite, { id })}
          done={t('actions.revoked')}
          onDone={() => back()}
          onClose={close}
        />
      )}
      {resent && !asking && <InvitationSheet invitation={resent} onClose={() => setResent(undefined)} />}
    </Section>
  );
}
