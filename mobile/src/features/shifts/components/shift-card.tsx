import { dayOf, type Shift } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Initial, Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { useHoursText } from '../use-hours-text';

export function ShiftCard({ shift, isOwn, storeName }: { shift: Shift; isOwn: boolean; storeName?: string }) {
  const { t } = useTranslation('shifts');
  const { timezone } = useScope();
  const { open, canOpen } = useOpen();
  const format = useFormat();
  const hoursText = useHoursText();
  const name = format.person(shift.memberName);
  const times = `${format.time(shift.start)} – ${format.time(shift.end)}`;
  const isOvernight = dayOf(shift.end, timezone) !== dayOf(shift.start, timezone);
  return (
    <RowCard
      lead={isOwn ? <IconCircle name="time-outline" tone="blue" /> : <Initial of={name} />}
      title={isOwn ? times : name}
      detail={isOwn ? hoursText([shift]) : `${times} · ${hoursText([shift])}`}
      note={shift.note}
      pills={
        (storeName || isOvernight) && (
          <>
            {storeName ? <Pill label={storeName} icon="storefront-outline" /> : null}
            {isOvernight && <Pill label={t('endsNextDay')} tone="violet" icon="moon-outline" />}
          </>
        )
      }
      onPress={canOpen('EditShift') ? () => open('EditShift', { shift }) : undefined}
    />
  );
}
