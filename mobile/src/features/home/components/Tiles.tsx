import type { Summary } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Figure, Figures } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useOpen } from '@/navigation/useOpen';

/** The server leaves out the figures that the person may not see. */
export function Tiles({ summary }: { summary: Summary }) {
  const { t } = useTranslation('home');
  const { open } = useOpen();
  const { money, number } = useFormat();
  const tiles = [
    ['sales', summary.salesTotalMinor, money, 'trending-up', 'green', () => open('Reports', { period: 'today' })],
    ['cash', summary.cashInDrawerMinor, money, 'cash-outline', 'teal', () => open('CashDrawer')],
    ['orders', summary.orderCount, number, 'receipt-outline', 'blue', () => open('Orders')],
    ['low', summary.lowStockCount, number, 'warning-outline', 'amber', () => open('Inventory')],
    ['purchases', summary.openPurchaseOrders, number, 'cart-outline', 'violet', () => open('Purchasing')],
  ] as const;
  return (
    <Figures>
      {tiles.map(
        ([label, value, write, icon, tone, onPress]) =>
          value !== undefined && (
            <Figure key={label} icon={icon} tone={tone} label={t(label)} value={write(value)} onPress={onPress} />
          ),
      )}
    </Figures>
  );
}
