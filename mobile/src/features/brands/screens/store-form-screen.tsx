import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSwitch, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';

export function StoreFormScreen() {
  const { t } = useTranslation(['brands', 'common']);
  const { back } = useOpen();
  const store = useParams<'StoreForm'>()?.store;
  const { brandId } = useScope();
  const form = useRecordForm({
    schema: routes.createStore.input,
    record: store,
    valuesOf: (saved) => ({
      brandId,
      name: saved?.name ?? '',
      address: saved?.address ?? '',
      onlineOrdering: saved?.onlineOrdering ?? false,
    }),
    save: (valid, send, onlyChanged) =>
      store ? send(routes.updateStore, onlyChanged(valid)) : send(routes.createStore, valid),
    onSaved: () => back(),
  });
  return (
    <FormScreen form={form} title={store?.name ?? t('addStore')}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormText form={form} name="address" kind="notes" label={t('address')} />
        <FormSwitch form={form} name="onlineOrdering" label={t('online')} />
      </Section>
    </FormScreen>
  );
}
