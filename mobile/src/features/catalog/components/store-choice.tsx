import type { Permission } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox } from '@/components/form';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';

/** One of the stores where a right is held: at first the one on screen. */
export function useChosenStore(right?: Permission) {
  const stores = useStores(right);
  const [chosenId, choose] = useState(useScope().storeId);
  return { stores, choose, store: stores.data?.find(({ id }) => id === chosenId) ?? stores.data?.[0] };
}

/** Shows nothing where there is nothing to choose. */
export function StoreChoice({ stores, store, choose }: ReturnType<typeof useChosenStore>) {
  const { t } = useTranslation();
  const options = (stores.data ?? []).map(({ id, name, address }) => ({ value: id, label: name, detail: address }));
  return options.length > 1 && <ChoiceBox label={t('store')} options={options} value={store?.id} onChange={choose} />;
}
