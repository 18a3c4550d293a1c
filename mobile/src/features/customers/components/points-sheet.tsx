import { routes, type Customer } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { Fact } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { call } from '@/services/api/client';

export function PointsSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { t } = useTranslation(['customers', 'common']);
  const { number } = useFormat();
  const form = useSaveForm({
    schema: routes.adjustPoints.input,
    values: { note: '' },
    async question({ delta }) {
      if (delta > 0) return false;
      const { points } = await call(routes.getCustomer, { id: customer.id });
      return (
        -delta > points && {
          icon: 'warning-outline',
          title: t('overdrawTitle'),
          detail: t('overdrawDetail', { held: number(points), amount: number(-delta) }),
          confirmLabel: t('common:saveAnyway'),
          cancelLabel: t('common:keepEditing'),
        }
      );
    },
    save: (valid, send) => send(routes.adjustPoints, { id: customer.id, ...valid }),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('adjustPoints')} onClose={onClose}>
      <Fact label={t('balance')} value={number(customer.points)} strong />
      <FormNumber
        form={form}
        name="delta"
        kind="whole"
        signed
        autoFocus
        label={t('pointsChange')}
        hint={t('pointsChangeHint')}
      />
      <FormText form={form} name="note" label={t('common:note')} />
    </FormSheet>
  );
}
