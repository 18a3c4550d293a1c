import { planCancellation, Refusal, routes, type FullOrder } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { attempt } from '../attempt';

export function CancelButton({ order }: { order: FullOrder }) {
  const { t } = useTranslation(['orders', 'errors']);
  const { run, isSaving } = useAction();
  async function cancel() {
    const plan = attempt(() => planCancellation(order));
    if (plan instanceof Refusal) return toast({ tone: 'amber', title: t(`errors:${plan.code}`) });
    await run((send) => send(routes.cancelOrder, { id: order.id, expected: { status: order.status } }), {
      question: {
        icon: 'close-circle-outline',
        title: t('cancelTitle', { number: order.number }),
        detail: t('cancelDetail'),
        confirmLabel: t('cancelOrder'),
        cancelLabel: t('keepOrder'),
      },
      done: t('cancelDone'),
    });
  }
  return <Button kind="danger" label={t('cancelOrder')} busy={isSaving} onPress={cancel} />;
}
