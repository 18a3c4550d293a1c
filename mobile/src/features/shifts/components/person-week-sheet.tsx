import { dayOf, daysOfWeek, type Shift } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { ShiftCard } from './shift-card';

/** One person's shifts of a week, from their row in the grid. */
export function PersonWeekSheet({ monday, shifts, onClose }: { monday: string; shifts: Shift[]; onClose: () => void }) {
  const { t } = useTranslation('shifts');
  const { storeId, timezone } = useScope();
  const { open, canOpen } = useOpen();
  const { person } = useFormat();
  if (!shifts[0]) return null;
  const { memberId, memberName } = shifts[0];
  function add() {
    const freeDay = daysOfWeek(monday).find((day) => !shifts.some(({ start }) => dayOf(start, timezone) === day));
    onClose();
    open('NewShift', { memberId, day: freeDay ?? monday });
  }
  return (
    <Sheet
      title={person(memberName)}
      onClose={onClose}
      footer={canOpen('NewShift') && <Button icon="add" label={t('newShift')} onPress={add} />}
    >
      {shifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} heading="day" namesStore={!storeId} onOpen={onClose} />
      ))}
    </Sheet>
  );
}
