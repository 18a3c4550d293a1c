import { CANCELLED, stillPaid, stillToPay, type FullOrder } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, LinkRow, Pill, Section, StepLine, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useStatusName } from '../use-status-name';
import { awaitsPayment, OrderPills } from './order-pills';
import { Totals } from './totals';

const cancelledStep = { icon: 'close', tone: 'red' } as const;

export function OrderSections({ order, onRefund }: { order: FullOrder; onRefund: () => void }) {
  const { t } = useTranslation('orders');
  const { money, dateTime, person } = useFormat();
  const statusName = useStatusName();
  const store = useStores().data?.find(({ id }) => id === order.storeId);
  const { open } = useOpen();
  const { customerId, customerName } = order;
  return (
    <>
      <Section title={t('numbered', { number: order.number })} detail={dateTime(order.createdAt)}>
        <View className="flex-row flex-wrap gap-1.5">
          <OrderPills order={order} />
        </View>
        <View className="gap-1">
          <Fact label={t('employee')} value={order.employeeName ? person(order.employeeName) : t('unassigned')} />
          {order.externalPaymentRef ? <Fact label={t('paymentRef')} value={order.externalPaymentRef} /> : null}
        </View>
        {customerId && customerName ? (
          <LinkRow
            icon="person-outline"
            tone="green"
            label={customerName}
            onPress={() => open('CustomerDetail', { id: customerId })}
          />
        ) : null}
      </Section>
      <Section title={t('lines')}>
        {order.lines.map((line) => (
          <View key={line.id} className="gap-0.5">
            <Fact strong label={`${line.qty} × ${line.name}`} value={money(line.totalMinor)} />
            {line.addons.map(({ id, name, priceDeltaMinor }) => (
              <Text key={id} kind="small">
                {priceDeltaMinor === 0 ? `+ ${name}` : `+ ${name} (${money(priceDeltaMinor)})`}
              </Text>
            ))}
            {line.refundedQty > 0 && <Pill tone="violet" label={t('returned', { qty: line.refundedQty })} />}
          </View>
        ))}
        <Totals of={order} />
        {store?.receiptFooter ? (
          <Text kind="small" className="text-center">
            {store.receiptFooter}
          </Text>
        ) : null}
      </Section>
      <Section title={t('payments')} detail={order.payments.length === 0 ? t('noPayments') : undefined}>
        {order.payments.map(({ id, kind, methodName, amountMinor, at }) => (
          <View key={id}>
            <Fact
              strong
              label={kind === 'refund' ? t('refundTo', { method: methodName }) : methodName}
              value={money(kind === 'refund' ? -amountMinor : amountMinor)}
            />
            <Text kind="small">{dateTime(at)}</Text>
          </View>
        ))}
        {awaitsPayment(order) && <Fact label={t('stillToPay')} value={money(stillToPay(order))} />}
        {stillPaid(order) > 0 && (
          <Button kind="outline" icon="arrow-undo-outline" label={t('refund')} onPress={onRefund} />
        )}
      </Section>
      <Section title={t('history')}>
        <StepLine
          steps={order.history.map(({ status, at, userName }) => ({
            title: statusName(status),
            detail: userName ? `${dateTime(at)} · ${person(userName)}` : dateTime(at),
            ...(status === CANCELLED && cancelledStep),
          }))}
        />
      </Section>
    </>
  );
}
