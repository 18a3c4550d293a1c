import { routes, type StockItem } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { LookupSheet } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import { useList } from '@/hooks/use-read';
import { useSearch } from '@/hooks/use-search';

interface Props {
  storeId: string;
  onPick: (item: StockItem) => void;
  onClose: () => void;
}

export function StockItemSheet({ storeId, ...sheet }: Props) {
  const { t } = useTranslation('purchasing');
  const { quantity } = useUnits();
  const search = useSearch();
  const list = useList(routes.listStockItems, { storeId, q: search.q });
  return (
    <LookupSheet
      {...sheet}
      title={t('addItem')}
      search={search}
      list={list}
      describe={({ name, onHand, unit, low }) => ({
        label: name,
        detail: t(low ? 'lowOnHand' : 'onHand', { quantity: quantity(onHand, unit) }),
      })}
    />
  );
}
