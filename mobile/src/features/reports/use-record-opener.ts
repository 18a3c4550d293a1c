import { dayOf, type ActivityRow } from '@backoffice/core';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';

const homes = {
  order: ['OrderDetail', 'orders.read'],
  cash_entry: ['CashEntry', 'cash.read'],
  drawer_close: ['DrawerCloses', 'cash.read'],
  stock_item: ['StockMovements', 'stock.read'],
  purchase_order: ['PurchaseOrder', 'purchasing.read'],
  product: ['ProductEdit', 'catalog.read'],
  customer: ['CustomerDetail', 'customers.read'],
} as const;

/** What opens an activity row's record, if the person may see it. */
export function useRecordOpener(): (row: ActivityRow) => (() => void) | undefined {
  const { access, timezone } = useScope();
  const { open, canOpen } = useOpen();
  return ({ recordType, recordId: id, storeId, at, datedAt }) => {
    const [screen, right] = homes[recordType];
    if (!id || !canOpen(screen) || !access.can(right, storeId)) return undefined;
    if (screen !== 'DrawerCloses') return () => open(screen, { id });
    return storeId ? () => open(screen, { storeId, to: dayOf(datedAt ?? at, timezone) }) : undefined;
  };
}
