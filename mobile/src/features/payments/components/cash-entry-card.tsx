import { takesCashOut, type CashEntry } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

const looks = {
  float: ['wallet-outline', 'blue'],
  pay_in: ['arrow-down', 'green'],
  pay_out: ['arrow-up', 'amber'],
  sale_cash: ['receipt-outline', 'green'],
  refund_cash: ['arrow-undo-outline', 'amber'],
} as const;

export function CashEntryCard({ entry, storeName }: { entry: CashEntry; storeName?: string }) {
  const { t } = useTranslation('payments');
  const { money, moment, person } = useFormat();
  const [icon, tone] = looks[entry.kind];
  const when = moment(entry.at, { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' });
  return (
    <RowCard
      lead={<IconCircle name={icon} tone={tone} size="small" />}
      title={t(`kinds.${entry.kind}`)}
      figure={money(takesCashOut(entry.kind) ? -entry.amountMinor : entry.amountMinor)}
      detail={[when, entry.userName && person(entry.userName)].filter(Boolean).join(' · ')}
      note={entry.note}
      pills={storeName && <Pill icon="storefront-outline" label={storeName} />}
    />
  );
}
