import { routes, stillPaid, unitsLeft, valueOfUnits, type FullOrder } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, FormNumber, FormSheet, FormSwitch, FormText } from '@/components/form';
import { Chips, Fact, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { UnitsRow } from './units-row';

const ways = ['everything', 'lines', 'amount'] as const;
type Way = (typeof ways)[number];

export function RefundSheet({ order, onClose }: { order: FullOrder; onClose: () => void }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const [way, setWay] = useState<Way>('everything');
  const form = useSaveForm({
    schema: routes.refundOrder.input,
    values: { restock: true, reason: '' },
    save: (refund, send) =>
      send(routes.refundOrder, {
        id: order.id,
        ...refund,
        expected: { paidMinor: order.paidMinor, refundedMinor: order.refundedMinor },
      }),
    done: t('refundDone'),
    onSaved: onClose,
  });
  const [lines = [], amountMinor, restock] = useWatch({
    control: form.control,
    name: ['lines', 'amountMinor', 'restock'],
  });
  const units = new Map(lines.map(({ lineId, qty }) => [lineId, qty]));
  const worth = { everything: stillPaid(order), lines: valueOfUnits(order.lines, units), amount: amountMinor }[way];
  const concernsUnits = way !== 'amount' || amountMinor === stillPaid(order);
  const linesError = form.formState.errors.lines?.message;

  // A body with neither field refunds everything, so the other two ways start out invalid, never absent.
  function choose(next: Way) {
    setWay(next);
    form.setValue('lines', next === 'lines' ? [] : undefined);
    form.setValue('amountMinor', next === 'amount' ? NaN : undefined);
    form.clearErrors();
  }
  function setUnits(lineId: string, qty: number) {
    const others = lines.filter((line) => line.lineId !== lineId);
    form.setValue('lines', qty > 0 ? [...others, { lineId, qty }] : others, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <FormSheet
      form={form}
      title={t('refund')}
      submitLabel={worth ? t('refundAmount', { amount: money(worth) }) : t('refund')}
      onClose={onClose}
    >
      <Fact strong label={t('refundable')} value={money(stillPaid(order))} />
      <Chips
        label={t('refund')}
        options={ways.map((value) => ({ value, label: t(value) }))}
        value={way}
        onChange={choose}
      />
      {way === 'lines' &&
        order.lines
          .filter((line) => unitsLeft(line) > 0)
          .map((line) => (
            <UnitsRow
              key={line.id}
              line={line}
              detail={t('upTo', { qty: unitsLeft(line) })}
              qty={units.get(line.id) ?? 0}
              most={unitsLeft(line)}
              onChange={(qty) => setUnits(line.id, qty)}
            />
          ))}
      <FieldError error={linesError && (lines.length > 0 ? linesError : t('chooseLines'))} />
      {way === 'amount' && (
        <FormNumber form={form} name="amountMinor" kind="money" label={t('amount')} whenEmpty={null} />
      )}
      {concernsUnits && (
        <FormSwitch
          form={form}
          name="restock"
          label={t('restock')}
          hint={t(`restocks.${restock ? (way === 'lines' ? way : 'everything') : 'never'}`)}
        />
      )}
      <FormText form={form} name="reason" label={t('optionalReason')} />
      <Text kind="small">{concernsUnits ? t('refundHint') : `${t('restocks.amount')} ${t('refundHint')}`}</Text>
    </FormSheet>
  );
}
