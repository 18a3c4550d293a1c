import { exportRights, routes, type DayRange, type ExportKind } from '@backoffice/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoresWithShut } from '@/hooks/use-stores';
import { useWhenInView } from '@/hooks/use-when-in-view';
import { call } from '@/services/api/client';
import { shareCsv } from './share-csv';

const datedRoutes = {
  sales: routes.exportSales,
  orders: routes.exportOrders,
  payments: routes.exportPayments,
  cash: routes.exportCash,
  hours: routes.exportHours,
};
const exportRoutes = {
  ...datedRoutes,
  products: routes.exportProducts,
  stock: routes.exportStock,
  customers: routes.exportCustomers,
};

export const isDated = (kind: ExportKind): boolean => kind in datedRoutes;

/** What the person may export, each with the stores where they hold both its rights. */
export function useExportable() {
  const { access } = useScope();
  const { data: stores = [] } = useStoresWithShut('data.export');
  return (Object.keys(exportRights) as ExportKind[])
    .map((kind) => ({ kind, stores: stores.filter(({ id }) => access.can(exportRights[kind], id)) }))
    .filter((exportable) => exportable.stores.length > 0);
}

export function useExport() {
  const { t } = useTranslation('members');
  const { brandId } = useScope();
  const { today, decimalMarks } = useFormat();
  const whenInView = useWhenInView();
  return useMutation({
    networkMode: 'always',
    async mutationFn({ kind, storeId, range }: { kind: ExportKind; storeId: string | null; range: DayRange }) {
      const query = { ...(storeId ? { storeId } : { brandId }), ...(isDated(kind) && range) };
      const bytes: unknown = await call(exportRoutes[kind], { ...query, decimalComma: decimalMarks.written === ',' });
      const days = new Set(isDated(kind) ? [range.from, range.to] : [today()]);
      // Nothing is left on the device of someone who has signed out meanwhile.
      if (await whenInView())
        await shareCsv(`${[t(`exportKinds.${kind}`), ...days].join(' ')}.csv`, bytes as Uint8Array<ArrayBuffer>);
    },
  });
}
