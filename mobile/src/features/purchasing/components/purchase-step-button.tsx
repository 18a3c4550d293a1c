import { purchaseAllows, routes, type PurchaseOrder } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/use-save';

const steps = {
  send: { route: routes.sendPurchaseOrder, icon: 'paper-plane-outline', kind: 'main' },
  close: { route: routes.closePurchaseOrder, icon: 'checkmark-done', kind: 'outline' },
  cancel: { route: routes.cancelPurchaseOrder, icon: 'close-circle-outline', kind: 'danger' },
} as const;

/** A step that cannot be undone. Shows nothing where the order's status rules it out. */
export function PurchaseStepButton({ order, step }: { order: PurchaseOrder; step: keyof typeof steps }) {
  const { t } = useTranslation('purchasing');
  const { run, isSaving } = useAction();
  if (!purchaseAllows(order.status, step)) return null;
  const { route, icon, kind } = steps[step];
  const label = t(`${step}.label`);
  async function take() {
    const question = {
      icon,
      title: t(`${step}.title`),
      detail: t(`${step}.detail`),
      confirmLabel: label,
      cancelLabel: t('keep'),
    };
    const { id, supplierId, lines } = order;
    await run((send) => send(route, { id, expected: { supplierId, lines } }), { question, done: t(`${step}.done`) });
  }
  return (
    <Button
      kind={order.status === 'received' ? 'main' : kind}
      icon={icon}
      label={label}
      busy={isSaving}
      onPress={take}
    />
  );
}
