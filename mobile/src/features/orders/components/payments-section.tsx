import {
  canTakePayment,
  canVoidPayment,
  stillPaid,
  stillToPay,
  type FullOrder,
  type OrderPayment,
} from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, Section, Tappable, Text } from '@/components/ui';
import { useVoidNote } from '@/features/payments/use-void-note';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useMayChange } from '@/hooks/use-may-change';
import { RefundSheet } from './refund-sheet';
import { VoidPaymentSheet } from './void-payment-sheet';

function PaymentRow({ payment, onVoid }: { payment: OrderPayment; onVoid?: () => void }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const [byline, voidNote] = [useByline(), useVoidNote()];
  const { kind, methodName: method, amountMinor, reason, voided } = payment;
  const amount = money(kind === 'refund' ? -amountMinor : amountMinor);
  const notes = [reason, voidNote(voided)].filter(Boolean).join('\n');
  return (
    <View>
      <Fact strong struck={!!voided} label={kind === 'refund' ? t('refundTo', { method }) : method} value={amount} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text kind="small">{byline(payment)}</Text>
          {notes ? (
            <Text kind="small" tone="ink">
              {notes}
            </Text>
          ) : null}
        </View>
        {onVoid && (
          <Tappable
            role="button"
            aria-label={`${t('void')}: ${method}, ${amount}`}
            onPress={onVoid}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View className="rounded-full border border-line px-4 py-1.5">
              <Text kind="label">{`${t('void')}…`}</Text>
            </View>
          </Tappable>
        )}
      </View>
    </View>
  );
}

export function PaymentsSection({ order }: { order: FullOrder }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const mayRefund = useMayChange()('orders.refund', order);
  const [isRefunding, setIsRefunding] = useState(false);
  const [slip, setSlip] = useState<OrderPayment>();
  return (
    <Section title={t('payments')} detail={order.payments.length === 0 ? t('noPayments') : undefined}>
      {order.payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          onVoid={mayRefund && canVoidPayment(order, payment) ? () => setSlip(payment) : undefined}
        />
      ))}
      {canTakePayment(order) && <Fact label={t('stillToPay')} value={money(stillToPay(order))} />}
      {mayRefund && stillPaid(order) > 0 && (
        <Button kind="outline" icon="arrow-undo-outline" label={t('refund')} onPress={() => setIsRefunding(true)} />
      )}
      {isRefunding && <RefundSheet order={order} onClose={() => setIsRefunding(false)} />}
      {slip && <VoidPaymentSheet payment={slip} storeId={order.storeId} onClose={() => setSlip(undefined)} />}
    </Section>
  );
}
