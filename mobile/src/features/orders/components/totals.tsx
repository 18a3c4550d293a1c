import { discountOf, type OrderTotals } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

export function Totals({ of, lines = [] }: { of: OrderTotals; lines?: Parameters<typeof discountOf>[0] }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const discountMinor = discountOf(lines);
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Fact label={t('subtotal')} value={money(of.subtotalMinor)} />
      <Fact label={t('tax')} value={money(of.taxMinor)} />
      <Fact strong label={t('total')} value={money(of.totalMinor)} />
      {discountMinor > 0 && (
        <Text kind="small" className="text-right">
          {t('afterDiscounts', { amount: money(discountMinor) })}
        </Text>
      )}
    </View>
  );
}
