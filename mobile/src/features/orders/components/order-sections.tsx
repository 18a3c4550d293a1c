import { CANCELLED, type FullOrder, type Order } from '@backoffice/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, LinkRow, Pill, Section, StepLine, Text } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useStoresWithShut } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useStatusName } from '../use-status-name';
import { OrderPills } from './order-pills';
import { PaymentsSection } from './payments-section';
import { Totals } from './totals';

export function OrderHeading({ order, children }: { order: Order; children: ReactNode }) {
  const { t } = useTranslation('orders');
  return (
    <Section title={t('numbered', { number: order.number })} detail={useFormat().dateTime(order.createdAt)}>
      <View className="flex-row flex-wrap gap-1.5">
        <OrderPills order={order} />
      </View>
      {children}
    </Section>
  );
}

function ContactSection({ contact }: { contact: NonNullable<FullOrder['contact']> }) {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <Section title={t('contact')} detail={t('contactDetail')}>
      <View className="gap-1">
        {(['name', 'phone', 'email'] as const).map((field) =>
          contact[field] ? <Fact key={field} label={t(`common:${field}`)} value={contact[field]} /> : null,
        )}
      </View>
    </Section>
  );
}

function LinesSection({ order }: { order: FullOrder }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const store = useStoresWithShut().data?.find(({ id }) => id === order.storeId);
  return (
    <Section title={t('lines')}>
      {order.lines.map((line) => (
        <View key={line.id} className="gap-0.5">
          <Fact strong label={`${line.qty} × ${line.name}`} value={money(line.totalMinor)} />
          {line.addons.map(({ id, name, priceDeltaMinor }) => (
            <Text key={id} kind="small">
              {priceDeltaMinor === 0 ? `+ ${name}` : `+ ${name} (${money(priceDeltaMinor)})`}
            </Text>
          ))}
          {line.unitDiscountMinor > 0 && (
            <Text kind="small">{t('offEach', { amount: money(line.unitDiscountMinor) })}</Text>
          )}
          {line.refundedQty > 0 && <Pill tone="violet" label={t('returned', { qty: line.refundedQty })} />}
        </View>
      ))}
      <Totals of={order} lines={order.lines} />
      {store?.receiptFooter ? (
        <Text kind="small" className="text-center">
          {store.receiptFooter}
        </Text>
      ) : null}
    </Section>
  );
}

export function OrderSections({ order }: { order: FullOrder }) {
  const { t } = useTranslation('orders');
  const { person } = useFormat();
  const [statusName, byline] = [useStatusName(), useByline()];
  const { open, canOpen } = useOpen();
  const { customerId, customerName } = order;
  const opensCustomer = canOpen('CustomerDetail');
  return (
    <>
      <OrderHeading order={order}>
        <View className="gap-1">
          <Fact label={t('employee')} value={order.employeeName ? person(order.employeeName) : t('unassigned')} />
          {order.externalPaymentRef ? <Fact label={t('paymentRef')} value={order.externalPaymentRef} /> : null}
          {customerName && !opensCustomer ? <Fact label={t('customer')} value={customerName} /> : null}
        </View>
        {customerId && customerName && opensCustomer ? (
          <LinkRow
            icon="person-outline"
            tone="green"
            label={customerName}
            onPress={() => open('CustomerDetail', { id: customerId })}
          />
        ) : null}
      </OrderHeading>
      {order.contact && <ContactSection contact={order.contact} />}
      <LinesSection order={order} />
      <PaymentsSection order={order} />
      <Section title={t('history')}>
        <StepLine
          steps={order.history.map((event) => ({
            title: statusName(event.status),
            detail: [byline(event), event.reason].filter(Boolean).join('\n'),
            ...(event.status === CANCELLED && ({ icon: 'close', tone: 'red' } as const)),
          }))}
        />
      </Section>
    </>
  );
}
