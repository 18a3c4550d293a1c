import { routes, type manualCashKinds } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText, StoreField } from '@/components/form';
import { toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';

export type ManualKind = (typeof manualCashKinds)[number];

export function CashEntrySheet({ kind, onClose }: { kind: ManualKind; onClose: () => void }) {
  const { t } = useTranslation(['payments', 'common']);
  const form = useSaveForm({
    schema: routes.createCashEntry.input,
    values: { storeId: useScope().storeId ?? undefined, kind, amountMinor: undefined, note: '' },
    save: (entry, send) => send(routes.createCashEntry, entry),
    onSaved() {
      toast({ title: t('common:saved') });
      onClose();
    },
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
