import type { ActivityKind, ActivityRow } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard, type IconName } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useStoreName } from '@/hooks/use-stores';
import type { Tone } from '@/theme';
import { useRecordOpener } from '../use-record-opener';

const looks: Record<ActivityKind, [IconName, Tone]> = {
  refund: ['arrow-undo-outline', 'violet'],
  cancellation: ['close', 'grey'],
  void: ['ban-outline', 'grey'],
  discount: ['pricetag-outline', 'violet'],
  backdated_sale: ['time-outline', 'blue'],
  pay_out: ['arrow-up', 'amber'],
  float: ['wallet-outline', 'blue'],
  drawer_difference: ['cash-outline', 'red'],
  waste: ['trash-outline', 'amber'],
  correction: ['create-outline', 'amber'],
  count_difference: ['clipboard-outline', 'amber'],
  price_change: ['pricetags-outline', 'teal'],
  point_adjustment: ['star-outline', 'green'],
};
const givenAway: ActivityKind[] = ['refund', 'discount', 'pay_out'];
const plusFor = (value: number) => (value > 0 ? '+' : '');

export function ActivityCard({ row, showsStore }: { row: ActivityRow; showsStore: boolean }) {
  const { t } = useTranslation(['reports', 'orders', 'payments']);
  const { money, number, dateTime } = useFormat();
  const { quantity } = useUnits();
  const [storeName, byline, openerOf] = [useStoreName(), useByline(), useRecordOpener()];
  const { kind, amountMinor, newAmountMinor, qty, unit, costMinor } = row;
  const [icon, tone] = looks[kind];

  function figure() {
    if (qty !== null) return plusFor(qty) + (unit ? quantity(qty, unit) : number(qty));
    if (amountMinor === null) return undefined;
    if (newAmountMinor !== null && newAmountMinor !== amountMinor)
      return `${money(amountMinor)} → ${money(newAmountMinor)}`;
    if (kind === 'drawer_difference') return plusFor(amountMinor) + money(amountMinor);
    return money(givenAway.includes(kind) ? -amountMinor : amountMinor);
  }
  const about = [
    row.orderNumber && t('orders:numbered', { number: row.orderNumber }),
    kind === 'void' && row.cashKind && t(`payments:kinds.${row.cashKind}`),
    row.recordType === 'purchase_order' && t('activity.receipt'),
    row.name,
    row.datedAt && t('activity.dated', { time: dateTime(row.datedAt) }),
    row.note,
  ];
  const store = showsStore && row.storeId && storeName(row.storeId);
  const pills = [
    costMinor ? <Pill key="cost" tone="amber" label={t('activity.atCost', { amount: money(costMinor) })} /> : null,
    store ? <Pill key="store" icon="storefront-outline" label={store} /> : null,
  ];
  return (
    <RowCard
      lead={<IconCircle name={icon} tone={tone} size="small" />}
      title={t(`activity.kinds.${kind}`)}
      figure={figure()}
      detail={byline(row)}
      note={about.filter(Boolean).join(' · ')}
      pills={pills.some(Boolean) && pills}
      onPress={openerOf(row)}
    />
  );
}
