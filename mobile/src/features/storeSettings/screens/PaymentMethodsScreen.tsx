import { paymentMethodTypes, routes, type PaymentMethod } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormChips, FormSheet, FormText } from '@/components/form';
import { Button, confirm, ListScreen, Pill, Section } from '@/components/ui';
import { useAll } from '@/hooks/useRead';
import { useAction } from '@/hooks/useSave';
import { useSaveForm } from '@/hooks/useSaveForm';
import { ForOneStore, type StorePageProps } from '../components/ForOneStore';

function MethodSheet({ storeId, method, onClose }: { storeId: string; method?: PaymentMethod; onClose: () => void }) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const form = useSaveForm({
    schema: routes.createPaymentMethod.input,
    values: { storeId, name: method?.name ?? '', type: method?.type ?? 'other' },
    save: (fields, send) =>
      method
        ? send(routes.updatePaymentMethod, { id: method.id, name: fields.name })
        : send(routes.createPaymentMethod, fields),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t(method ? 'rename' : 'addMethod')} onClose={onClose}>
      <FormText form={form} name="name" label={t('common:name')} />
      {!method && (
        <FormChips
          form={form}
          name="type"
          label={t('type')}
          options={paymentMethodTypes.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
      )}
    </FormSheet>
  );
}

function PaymentMethods({ title, store }: StorePageProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const methods = useAll(routes.listPaymentMethods, { storeId: store.id });
  const { run } = useAction();
  const [editing, setEditing] = useState<{ method?: PaymentMethod }>();
  const add = { label: t('addMethod'), onPress: () => setEditing({}) };
  const toggle = ({ id, enabled }: PaymentMethod) =>
    run((send) => send(routes.updatePaymentMethod, { id, enabled: !enabled }), t('common:saved'));
  const remove = async ({ id, name }: PaymentMethod) =>
    (await confirm({
      icon: 'trash-outline',
      title: t('deleteMethod', { name }),
      detail: t('deleteDetail'),
      confirmLabel: t('common:delete'),
    })) && run((send) => send(routes.deletePaymentMethod, { id }));
  return (
    <ListScreen
      title={title}
      subtitle={store.name}
      list={methods}
      add={add}
      empty={{ icon: 'card-outline', title: t('noMethods'), action: add }}
      row={(method) => (
        <Section
          title={method.name}
          detail={t(`types.${method.type}`)}
          action={!method.enabled && <Pill label={t('disabled')} />}
        >
          <View className="flex-row flex-wrap gap-2">
            <Button kind="outline" className="grow" label={t('rename')} onPress={() => setEditing({ method })} />
            <Button
              kind="outline"
              className="grow"
              label={t(method.enabled ? 'disable' : 'enable')}
              onPress={() => toggle(method)}
            />
            {!method.used && (
              <Button kind="danger" className="grow" label={t('common:delete')} onPress={() => remove(method)} />
            )}
          </View>
        </Section>
      )}
    >
      {editing && <MethodSheet storeId={store.id} method={editing.method} onClose={() => setEditing(undefined)} />}
    </ListScreen>
  );
}

export function PaymentMethodsScreen() {
  const { t } = useTranslation('storeSettings');
  return <ForOneStore title={t('screens.PaymentMethods')} page={PaymentMethods} />;
}
