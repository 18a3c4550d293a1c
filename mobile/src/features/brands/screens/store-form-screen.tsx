import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormScreen, FormSwitch, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';

export function StoreFormScreen() {
  const { t } = useTranslation(['brands', 'common']);
  const { back } = useOpen();
  const store = useParams<'StoreForm'>()?.store;
  const { brandId } = useScope();
  const models = (useStores().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const form = useRecordForm({
    schema: routes.createStore.input,
    record: store,
    valuesOf: (saved) => ({
      brandId,
      name: saved?.name ?? '',
      address: saved?.address ?? '',
      onlineOrdering: saved?.onlineOrdering ?? false,
      copyFromStoreId: null,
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
        {!store && models.length > 0 && (
          <FormChoice
            form={form}
            name="copyFromStoreId"
            label={t('copyFrom')}
            hint={t('copyHint')}
            options={[{ value: null, label: t('copyNothing') }, ...models]}
          />
        )}
      </Section>
    </FormScreen>
  );
}
