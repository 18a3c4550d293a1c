import { takesCashOut, type CashEntry } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useVoidNote } from '../use-void-note';

const looks = {
  float: ['wallet-outline', 'blue'],
  pay_in: ['arrow-down', 'green'],
  pay_out: ['arrow-up', 'amber'],
  sale_cash: ['receipt-outline', 'green'],
  refund_cash: ['arrow-undo-outline', 'amber'],
} as const;

interface Props {
  entry: CashEntry;
  storeName?: string;
  onPress?: () => void;
}

export function CashEntryCard({ entry, storeName, onPress }: Props) {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const [byline, voidNote] = [useByline(), useVoidNote()];
  const [icon, tone] = looks[entry.kind];
  return (
    <RowCard
      lead={<IconCircle name={icon} tone={tone} size="small" />}
      title={t(`kinds.${entry.kind}`)}
      figure={money(takesCashOut(entry.kind) ? -entry.amountMinor : entry.amountMinor)}
      struck={!!entry.voided}
      detail={byline(entry)}
      note={[entry.note, voidNote(entry.voided)].filter(Boolean).join('\n')}
      pills={
        (storeName ?? entry.replacesId) && (
          <>
            {entry.replacesId ? <Pill tone="blue" label={t('correction')} /> : null}
            {storeName ? <Pill icon="storefront-outline" label={storeName} /> : null}
          </>
        )
      }
      onPress={onPress}
    />
  );
}
