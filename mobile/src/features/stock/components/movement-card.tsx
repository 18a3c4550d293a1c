import type { MovementReason, StockMovement, Unit } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, RowCard, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';
import { useUnits } from '../use-units';

export const reasonIcons: Record<MovementReason, IconName> = {
  sale: 'receipt-outline',
  purchase: 'cart-outline',
  count: 'clipboard-outline',
  waste: 'trash-outline',
  correction: 'swap-vertical',
  refund: 'return-down-back',
  transfer: 'swap-horizontal',
};

const sources: Partial<Record<MovementReason, 'PurchaseOrder' | 'OrderDetail'>> = {
  sale: 'OrderDetail',
  refund: 'OrderDetail',
  purchase: 'PurchaseOrder',
};

export function MovementCard({ movement, unit }: { movement: StockMovement; unit: Unit }) {
  const { t } = useTranslation('stock');
  const { dateTime, person } = useFormat();
  const { change } = useUnits();
  const { reason, delta, userName, at, note, refId } = movement;
  const { open, canOpen } = useOpen();
  const source = sources[reason];
  return (
    <RowCard
      lead={<IconCircle name={reasonIcons[reason]} tone={delta > 0 ? 'green' : 'grey'} size="small" />}
      title={t(`reasons.${reason}`)}
      figure={change(delta, unit)}
      detail={`${userName ? person(userName) : t('onlineOrder')} · ${dateTime(at)}`}
      note={note}
      onPress={refId && source && canOpen(source) ? () => open(source, { id: refId }) : undefined}
    />
  );
}
