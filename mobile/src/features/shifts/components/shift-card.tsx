import { dayOf, type Shift } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Initial, Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useHoursText } from '../use-hours-text';
import { useDayName } from '../use-week-wording';

interface Props {
  shift: Shift;
  /** What tells it from the cards around it. */
  heading: 'person' | 'day' | 'times';
  namesStore: boolean;
  onOpen?: () => void;
}

function StorePill({ storeId }: { storeId: string }) {
  const name = useStoreName()(storeId);
  return name ? <Pill label={name} icon="storefront-outline" /> : null;
}

export function ShiftCard({ shift, heading, namesStore, onOpen }: Props) {
  const { t } = useTranslation('shifts');
  const { timezone, membership } = useScope();
  const { open, canOpen } = useOpen();
  const [format, dayName, hoursText] = [useFormat(), useDayName(), useHoursText()];
  const name = format.person(shift.memberName);
  const times = `${format.time(shift.start)} – ${format.time(shift.end)}`;
  const isOvernight = dayOf(shift.end, timezone) !== dayOf(shift.start, timezone);
  function edit() {
    onOpen?.();
    open('EditShift', { shift });
  }
  return (
    <RowCard
      lead={heading === 'person' ? <Initial of={name} /> : <IconCircle name="time-outline" tone="blue" />}
      title={heading === 'person' ? name : heading === 'day' ? dayName(shift.start) : times}
      detail={heading === 'times' ? hoursText([shift]) : `${times} · ${hoursText([shift])}`}
      note={shift.note}
      pills={
        (namesStore || isOvernight) && (
          <>
            {namesStore && <StorePill storeId={shift.storeId} />}
            {isOvernight && <Pill label={t('endsNextDay')} tone="violet" icon="moon-outline" />}
          </>
        )
      }
      onPress={canOpen('EditShift') && !membership.shutStoreIds.includes(shift.storeId) ? edit : undefined}
    />
  );
}
