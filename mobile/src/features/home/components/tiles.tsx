import type { Summary } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure, Figures } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';
import { isOnline } from '@/services/api/connection';

/** The server leaves out the figures that the person may not see. */
export function Tiles({ summary }: { summary: Summary }) {
  const { t } = useTranslation('home');
  const { open, canOpen } = useOpen();
  const { money, number, today } = useFormat();
  // Only the whole list is fetched ahead for offline use.
  const openLowStock = () => open('Inventory', { onlyLow: Boolean(summary.lowStockCount) && isOnline() });
  const openOrders = () => open('Orders', { days: { from: today(), to: today() } });
  const amounts = [
    ['sales', summary.salesTotalMinor, 'trending-up', 'green', () => open('Reports', { period: 'today' })],
    ['cash', summary.cashInDrawerMinor, 'cash-outline', 'teal', () => open('CashDrawer')],
  ] as const;
  const counts = [
    ['orders', summary.orderCount, 'receipt-outline', 'blue', canOpen('Orders') ? openOrders : undefined],
    ['low', summary.lowStockCount, 'warning-outline', 'amber', openLowStock],
    ['purchases', summary.openPurchaseOrders, 'cart-outline', 'violet', () => open('Purchasing', { filter: 'open' })],
  ] as const;
  function row(tiles: typeof amounts | typeof counts, write: (value: number) => string) {
    const figures = tiles.flatMap(([label, value, icon, tone, onPress]) =>
      value === undefined ? (
        []
      ) : (
        <Figure key={label} icon={icon} tone={tone} label={t(label)} value={write(value)} onPress={onPress} />
      ),
    );
    return figures.length > 0 && <Figures>{figures}</Figures>;
  }
  return (
    <View className="gap-3">
      {row(amounts, money)}
      {row(counts, number)}
    </View>
  );
}
