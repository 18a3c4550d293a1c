import { needsPassword, routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';
import { mayInherit } from '../members';
import { ConfirmationDialog } from './confirmation-dialog';
import { LossNotices } from './loss-notices';
import { TransferSheet } from './transfer-sheet';

const steps = {
  signOut: { route: routes.signOutMember, icon: 'phone-portrait-outline' },
  suspend: { route: routes.suspendMembership, icon: 'pause' },
  resume: { route: routes.resumeMembership, icon: 'play' },
  remove: { route: routes.removeMembership, icon: 'person-remove-outline' },
} as const;
type Step = keyof typeof steps;

function StepDialog({ member, step, onClose }: { member: Membership; step: Step; onClose: () => void }) {
  const { t } = useTranslation('members');
  const { back } = useOpen();
  const { id, name, role } = member;
  return (
    <ConfirmationDialog
      icon={steps[step].icon}
      title={t(`steps.${step}.title`, { name })}
      detail={t(`steps.${step}.detail`)}
      confirmLabel={t(`steps.${step}.confirm`)}
      asksPassword={step !== 'signOut' && needsPassword({ before: role, after: null, ofSelf: false })}
      act={(send, password): Promise<unknown> => send(steps[step].route, { id, password, expected: { role } })}
      done={t(`steps.${step}.done`, { name })}
      onDone={() => step === 'remove' && back()}
      onClose={onClose}
    >
      {(step === 'suspend' || step === 'remove') && <LossNotices memberId={id} />}
    </ConfirmationDialog>
  );
}

/** What an owner can do to another active member, besides changing their role and stores. */
export function OwnerActions({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const [step, setStep] = useState<Step | 'transfer'>();
  const close = () => setStep(undefined);
  const offered: Step[] = ['signOut', member.suspended ? 'resume' : 'suspend', 'remove'];
  return (
    <>
      {mayInherit(member) && (
        <Button kind="outline" icon="key-outline" label={t('transfer')} onPress={() => setStep('transfer')} />
      )}
      {offered.map((name) => (
        <Button
          key={name}
          kind={name === 'remove' ? 'danger' : 'outline'}
          icon={steps[name].icon}
          label={t(`steps.${name}.label`)}
          onPress={() => setStep(name)}
        />
      ))}
      {step === 'transfer' ? (
        <TransferSheet to={member} onClose={close} />
      ) : (
        step && <StepDialog member={member} step={step} onClose={close} />
      )}
    </>
  );
}
