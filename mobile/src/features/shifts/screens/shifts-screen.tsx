import { addDays, dayOf, routes, weekOf, type Shift } from '@backoffice/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { DayHeading } from '../components/day-heading';
import { ShiftCard } from '../components/shift-card';
import { WeekPicker } from '../components/week-picker';
import { useHoursText } from '../use-hours-text';

type Row = Shift | { id: string; day: string; isFree: boolean };

/** Each day and then its shifts. While more are to come it stops at the last one, since later days may not be free. */
function rowsOf(monday: string, shifts: Shift[], timezone: string, isWhole: boolean): Row[] {
  const days = shifts.map(({ start }) => dayOf(start, timezone));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index))
    .filter((day) => isWhole || days.some((other) => other >= day))
    .flatMap((day) => [{ id: day, day, isFree: !days.includes(day) }, ...shifts.filter((_, at) => days[at] === day)]);
}

export function ShiftsScreen() {
  const { t } = useTranslation('shifts');
  const { membership, can, brandId, storeId, storeFilter, timezone } = useScope();
  const { open, canOpen } = useOpen();
  const storeName = useStoreName();
  const hoursText = useHoursText();
  const today = useFormat().today();
  const navigation = useNavigation();
  const monday = weekOf(useParams<'Shifts'>()?.day ?? today);
  const isOwn = !can('shifts.read');
  // Someone who works in several stores would otherwise read "No shifts" on a day they are due in another.
  const stores = isOwn ? { brandId } : storeFilter;
  const namesStores = isOwn ? membership.storeIds.length > 1 : !storeId;
  const list = useList(routes.listShifts, { ...stores, from: monday, to: addDays(monday, 6) }, { live: true });
  const shifts = list.isPlaceholderData ? undefined : list.data;
  const isWhole = !list.hasNextPage;
  const add = {
    label: t('newShift'),
    onPress: () => open('NewShift', { day: monday === weekOf(today) ? today : monday }),
  };

  return (
    <ListScreen
      title={t(isOwn ? 'ownTitle' : 'title')}
      subtitle={t('timesIn', { zone: timezone.replaceAll('_', ' ') })}
      add={canOpen('NewShift') && add}
      list={{ ...list, data: shifts && rowsOf(monday, shifts, timezone, isWhole) }}
      lead={
        <WeekPicker
          monday={monday}
          detail={shifts && isWhole ? t('scheduled', { hours: hoursText(shifts) }) : undefined}
          onChange={(day) => navigation.dispatch(CommonActions.setParams({ day }))}
        />
      }
      row={(row) =>
        'day' in row ? (
          <DayHeading {...row} />
        ) : (
          <ShiftCard shift={row} isOwn={isOwn} storeName={namesStores ? storeName(row.storeId) : undefined} />
        )
      }
      empty={{ icon: 'calendar-outline', title: t('noShifts') }}
    />
  );
}
