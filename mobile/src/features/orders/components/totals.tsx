import type { OrderTotals } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

export function Totals({ of }: { of: OrderTotals }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Fact label={t('subtotal')} value={money(of.subtotalMinor)} />
      <Fact label={t('tax')} value={money(of.taxMinor)} />
      <Fact strong label={t('total')} value={money(of.totalMinor)} />
    </View>
  );
}
