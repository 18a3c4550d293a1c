import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListScreen, Pill, RowCard } from '@/components/ui';
import { useAll } from '@/hooks/use-read';
import { MethodSheet } from '../components/method-sheet';
import { StorePage, type StorePageProps } from '../components/store-page';

const looks = {
  cash: ['cash-outline', 'green'],
  card_terminal: ['card-outline', 'blue'],
  online_card: ['globe-outline', 'violet'],
  other: ['wallet-outline', 'amber'],
} as const;

function PaymentMethods({ title, store }: StorePageProps) {
  const { t } = useTranslation('storeSettings');
  const methods = useAll(routes.listPaymentMethods, { storeId: store.id });
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const edited = methods.data?.find(({ id }) => id === editedId);
  const add = { label: t('addMethod'), onPress: () => setIsAdding(true) };
  return (
    <ListScreen
      title={title}
      subtitle={store.name}
      list={methods}
      add={add}
      empty={{ icon: 'card-outline', title: t('noMethods'), action: add }}
      row={({ id, name, type, enabled }) => (
        <RowCard
          lead={<IconCircle name={looks[type][0]} tone={enabled ? looks[type][1] : 'grey'} />}
          title={name}
          detail={t(`types.${type}`)}
          pills={!enabled && <Pill label={t('disabled')} icon="pause" />}
          onPress={() => setEditedId(id)}
        />
      )}
    >
      {isAdding && <MethodSheet storeId={store.id} onClose={() => setIsAdding(false)} />}
      {edited && <MethodSheet storeId={store.id} method={edited} onClose={() => setEditedId(undefined)} />}
    </ListScreen>
  );
}

export const PaymentMethodsScreen = () => <StorePage name="PaymentMethods" page={PaymentMethods} />;
