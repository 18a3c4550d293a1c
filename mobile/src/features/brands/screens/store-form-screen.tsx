import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSwitch, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';

export function StoreFormScreen() {
  const { t } = useTranslation(['brands', 'common']);
  const { back } = useOpen();
  const store = useParams<'StoreForm'>()?.store;
  const form = useSaveForm({
    schema: routes.createStore.input,
    values: {
      brandId: useScope().brandId,
      name: store?.name ?? '',
      address: store?.address ?? '',
      onlineOrdering: store?.onlineOrdering ?? false,
    },
    save: ({ brandId, ...fields }, send) =>
      store ? send(routes.updateStore, { id: store.id, ...fields }) : send(routes.createStore, { brandId, ...fields }),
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
