import type { Store } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox } from '@/components/form';
import { LinkRow, Loaded, Section } from '@/components/ui';
import { ShutStoreButton } from '@/features/brands/components/shut-store-button';
import { useStatusName } from '@/features/orders/use-status-name';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';

function StoreLinks({ store }: { store: Store }) {
  const { t } = useTranslation(['settings', 'storeSettings']);
  const { open, canOpen } = useOpen();
  const statusName = useStatusName();
  const { number } = useFormat();
  const links = [
    ['PaymentMethods', 'card-outline', 'green', undefined],
    ['OrderFlow', 'list-outline', 'violet', store.orderFlow.map(statusName).join(' › ')],
    ['ReceiptDefaults', 'receipt-outline', 'amber', t('tax', { rate: number(store.defaultTaxRatePct ?? 0) })],
    ['OnlineOrdering', 'globe-outline', 'blue', t(store.onlineOrdering ? 'on' : 'off')],
  ] as const;
  return (
    <>
      <LinkRow
        icon="storefront-outline"
        label={t('storeDetails')}
        detail={store.address}
        onPress={() => open('StoreForm', { store })}
      />
      {links
        .filter(([name]) => canOpen(name))
        .map(([name, icon, tone, detail]) => (
          <LinkRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`storeSettings:screens.${name}`)}
            detail={detail}
            onPress={() => open(name, { storeId: store.id })}
          />
        ))}
      <ShutStoreButton store={store} />
    </>
  );
}

/** One store's own settings. Under "All stores" it has a choice of which. */
export function StoreSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { storeId } = useScope();
  const stores = useStores();
  const [chosenId, setChosenId] = useState(storeId);
  const store = stores.data?.find(({ id }) => id === chosenId) ?? stores.data?.[0];
  const choices = storeId ? [] : (stores.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  if (stores.data?.length === 0) return null;
  return (
    <Section title={t('common:store')} detail={choices.length > 1 ? undefined : store?.name}>
      {choices.length > 1 && (
        <ChoiceBox label={t('settingsOf')} options={choices} value={store?.id} onChange={setChosenId} />
      )}
      <Loaded reading={stores}>{() => store && <StoreLinks store={store} />}</Loaded>
    </Section>
  );
}
