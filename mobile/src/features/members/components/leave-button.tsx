import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { Refused } from '@/services/api/failures';
import { refreshMe } from '@/services/auth/sign-in';
import { ConfirmationDialog } from './confirmation-dialog';
import { LossNotices } from './loss-notices';
import { TransferSheet } from './transfer-sheet';

export function LeaveButton() {
  const { t } = useTranslation('members');
  const { id, brandName: brand } = useScope().membership;
  const [step, setStep] = useState<'leave' | 'transfer'>();
  const close = () => setStep(undefined);
  return (
    <>
      <Button kind="danger" icon="exit-outline" label={t('leave')} onPress={() => setStep('leave')} />
      {step === 'leave' && (
        <ConfirmationDialog
          icon="exit-outline"
          title={t('leaveTitle', { brand })}
          detail={t('leaveDetail')}
          confirmLabel={t('confirmLeave')}
          act={(send) => send(routes.removeMembership, { id }).then(() => refreshMe({ byOwnHand: true }))}
          done={t('left', { brand })}
          onClose={close}
          remedy={(error) =>
            error instanceof Refused &&
            error.reason.code === 'last_owner' && (
              <Button kind="outline" label={t('transfer')} onPress={() => setStep('transfer')} />
            )
          }
        >
          <LossNotices memberId={id} />
        </ConfirmationDialog>
      )}
      {step === 'transfer' && <TransferSheet onClose={close} />}
    </>
  );
}
