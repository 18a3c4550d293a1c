import { needsPassword, routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';
import { ConfirmationDialog } from './confirmation-dialog';
import { TransferSheet } from './transfer-sheet';

/** What an owner can do to another active member, besides changing their role and stores. */
export function OwnerActions({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const { back } = useOpen();
  const [step, setStep] = useState<'transfer' | 'remove'>();
  const { id, name, role } = member;
  const close = () => setStep(undefined);
  return (
    <>
      <Button kind="outline" icon="key-outline" label={t('transfer')} onPress={() => setStep('transfer')} />
      <Button kind="danger" icon="person-remove-outline" label={t('remove')} onPress={() => setStep('remove')} />
      {step === 'transfer' && <TransferSheet to={member} onClose={close} />}
      {step === 'remove' && (
        <ConfirmationDialog
          icon="person-remove-outline"
          title={t('removeTitle', { name })}
          detail={t('removeDetail')}
          confirmLabel={t('confirmRemove')}
          asksPassword={needsPassword({ before: role, after: null, ofSelf: false })}
          act={async (send, password) => {
            await send(routes.removeMembership, { id, password });
            toast({ title: t('removed', { name }) });
            back();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
