import { CANCELLED, COMPLETED, defaultOrderFlow, fold, orderFlow, orderStatus, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, FormText } from '@/components/form';
import { useStatusName } from '@/features/orders/use-status-name';
import { useSaveForm } from '@/hooks/use-save-form';

export function StepSheet({ storeId, steps, onClose }: { storeId: string; steps: string[]; onClose: () => void }) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const statusName = useStatusName();
  // A usual step typed in the person's language is that step, and stays translated for everyone else.
  const stepNamed = (typed: string) =>
    [...defaultOrderFlow, CANCELLED].find((step) => fold(statusName(step)) === fold(typed)) ?? typed;
  const form = useSaveForm({
    // The typed step becomes the whole new flow, so the flow's own rules check it.
    schema: z.object({
      orderFlow: orderStatus.transform((typed) => [...steps, stepNamed(typed), COMPLETED]).pipe(orderFlow),
    }),
    values: { orderFlow: '' },
    save: (fields, send) =>
      send(routes.updateStore, { id: storeId, ...fields, expected: { orderFlow: [...steps, COMPLETED] } }),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('addStep')} onClose={onClose}>
      <FormText
        form={form}
        name="orderFlow"
        label={t('common:name')}
        hint={[...steps, COMPLETED].map(statusName).join(' › ')}
      />
    </FormSheet>
  );
}
