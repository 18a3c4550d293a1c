import type { PurchaseOrder, PurchaseReceipt } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, Section, Text } from '@/components/ui';
import { useVoidNote } from '@/features/payments/use-void-note';
import { useUnits } from '@/features/stock/use-units';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';

export function ReceiptsSection({ order, mayVoid }: { order: PurchaseOrder; mayVoid: boolean }) {
  const { t } = useTranslation('purchasing');
  const { open } = useOpen();
  const { money } = useFormat();
  const { quantity } = useUnits();
  const [byline, voidNote] = [useByline(), useVoidNote()];
  const contentsOf = ({ lines }: PurchaseReceipt) =>
    lines
      .flatMap(({ lineId, qty }) =>
        order.lines.filter(({ id }) => id === lineId).map(({ name, unit }) => `${name}: ${quantity(qty, unit)}`),
      )
      .join('\n');
  if (order.receipts.length === 0 && order.receivedTotalMinor === 0) return null;
  return (
    <Section title={t('receipts')}>
      {order.receipts.map((receipt) => (
        <View key={receipt.id} className="gap-0.5 border-b border-line pb-3">
          <Fact
            strong
            struck={!!receipt.voided}
            label={t(receipt.replacesId ? 'correctedReceipt' : 'receipt')}
            value={money(receipt.totalMinor)}
          />
          <Text kind="small" struck={!!receipt.voided}>
            {contentsOf(receipt)}
          </Text>
          <Text kind="small">{byline(receipt)}</Text>
          {receipt.voided && (
            <Text kind="small" tone="ink">
              {voidNote(receipt.voided)}
            </Text>
          )}
          {mayVoid && !receipt.voided && (
            <Button
              kind="link"
              className="-ml-3 self-start"
              label={t('voidReceipt')}
              onPress={() => open('VoidReceipt', { order, receipt })}
            />
          )}
        </View>
      ))}
      <Fact strong label={t('receivedTotal')} value={money(order.receivedTotalMinor)} />
    </Section>
  );
}
