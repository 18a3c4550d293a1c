import { routes, type KeyedTill } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormSwitch, FormText, StoreField } from '@/components/form';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';

export function NewTillSheet({ onMade, onClose }: { onMade: (till: KeyedTill) => void; onClose: () => void }) {
  const { t } = useTranslation(['tills', 'common']);
  const form = useSaveForm({
    schema: routes.createTill.input,
    values: { storeId: useScope().storeId ?? undefined, name: '', mayRefund: false },
    save: (valid, send) => send(routes.createTill, valid),
    onSaved: onMade,
  });
  return (
    <FormSheet form={form} title={t('add')} onClose={onClose}>
      <StoreField form={form} name="storeId" />
      <FormText form={form} name="name" kind="name" label={t('common:name')} />
      <FormSwitch form={form} name="mayRefund" label={t('mayRefund')} hint={t('mayRefundHint')} />
    </FormSheet>
  );
}
