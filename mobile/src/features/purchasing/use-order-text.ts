import type { PurchaseOrder } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/features/stock/use-units';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoresWithShut } from '@/hooks/use-stores';

/** A purchase order as a message to its supplier. Unknown costs are left out, and with them the total. */
export function useOrderText(): (order: PurchaseOrder) => string {
  const { t } = useTranslation('purchasing');
  const { money, date } = useFormat();
  const { quantity, costUnit } = useUnits();
  const { brandName } = useScope().membership;
  const { data: stores } = useStoresWithShut();
  return ({ number, storeId, supplierName, createdAt, lines, totalMinor }) => {
    const store = stores?.find(({ id }) => id === storeId);
    const items = lines.map((line) => {
      const ordered = quantity(line.qtyOrdered, line.unit);
      const costed = t('lineDetail', { quantity: ordered, cost: money(line.unitCostMinor), unit: costUnit(line) });
      return `• ${line.name}: ${line.unitCostMinor > 0 ? costed : ordered}`;
    });
    const paragraphs = [
      [`${t('numbered', { number })} · ${date(createdAt)}`, `${t('supplier')}: ${supplierName}`],
      [...items, lines.every(({ unitCostMinor }) => unitCostMinor > 0) && `${t('total')}: ${money(totalMinor)}`],
      [t('deliverTo'), brandName, store?.name, store?.address],
    ];
    return paragraphs.map((paragraph) => paragraph.filter(Boolean).join('\n')).join('\n\n');
  };
}
