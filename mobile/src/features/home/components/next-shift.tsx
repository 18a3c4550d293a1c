import type { Shift } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';

export function NextShift({ shift }: { shift: Shift | null }) {
  const { t } = useTranslation('home');
  const { can } = useScope();
  const { open } = useOpen();
  const { moment, time } = useFormat();
  const storeName = useStoreName();
  // Those who plan the shifts often have none of their own.
  if (!shift && can('shifts.read')) return null;
  const store = shift && storeName(shift.storeId);
  const when = ({ start, end }: Shift) =>
    `${moment(start, { weekday: 'short', month: 'short', day: 'numeric' })} · ${time(start)} – ${time(end)}`;
  return (
    <RowCard
      lead={<IconCircle name="time-outline" tone="blue" />}
      title={t('nextShift')}
      detail={shift ? when(shift) : t('noShift')}
      pills={store && <Pill icon="storefront-outline" label={store} />}
      onPress={() => open('Shifts')}
    />
  );
}
