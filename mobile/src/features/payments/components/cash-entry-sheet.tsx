import { routes, takesCashOut, type manualCashKinds } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText, StoreField } from '@/components/form';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { call } from '@/services/api/client';

export type ManualKind = (typeof manualCashKinds)[number];

export function CashEntrySheet({ kind, onClose }: { kind: ManualKind; onClose: () => void }) {
  const { t } = useTranslation(['payments', 'common']);
  const { money } = useFormat();
  const form = useSaveForm({
    schema: routes.createCashEntry.input,
    values: { storeId: useScope().storeId ?? undefined, kind, amountMinor: undefined, note: '' },
    async question({ storeId, amountMinor }) {
      if (!takesCashOut(kind)) return false;
      const { cashInDrawerMinor: held = 0 } = await call(routes.getStoreSummary, { id: storeId });
      return (
        amountMinor > held && {
          icon: 'warning-outline',
          title: t('overdrawTitle'),
          detail: t('overdrawDetail', {
            held: money(held),
            amount: money(amountMinor),
            left: money(held - amountMinor),
          }),
          confirmLabel: t('common:saveAnyway'),
          cancelLabel: t('common:keepEditing'),
        }
      );
    },
    save: (entry, send) => send(routes.createCashEntry, entry),
    done: t('common:saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t(`kinds.${kind}`)} onClose={onClose}>
      <StoreField form={form} name="storeId" />
      <FormNumber
        form={form}
        name="amountMinor"
        kind="money"
        label={t('amount')}
        hint={kind === 'float' ? t('floatHint') : undefined}
      />
      <FormText form={form} name="note" label={t('common:note')} />
    </FormSheet>
  );
}
