import { addDays, dayOf, daysOfWeek, limits, weekOf, type CopiedWeek, type Shift } from '@backoffice/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListScreen, toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';
import { CopyWeekSheet } from '../components/copy-week-sheet';
import { DayHeading } from '../components/day-heading';
import { PersonWeekSheet } from '../components/person-week-sheet';
import { ShiftCard } from '../components/shift-card';
import { SkippedShifts } from '../components/skipped-shifts';
import { WeekGrid } from '../components/week-grid';
import { WeekPicker } from '../components/week-picker';
import { useHoursText } from '../use-hours-text';
import { useWeekShifts } from '../use-week-shifts';
import { useZoneNote } from '../use-week-wording';

type Row = Shift | { id: string; day: string; isFree: boolean };

/** Each day and then its shifts. While more are to come it stops at the last one, since later days may not be free. */
function rowsOf(monday: string, shifts: Shift[], timezone: string, isWhole: boolean): Row[] {
  const days = shifts.map(({ start }) => dayOf(start, timezone));
  return daysOfWeek(monday)
    .filter((day) => isWhole || days.some((other) => other >= day))
    .flatMap((day) => [{ id: day, day, isFree: !days.includes(day) }, ...shifts.filter((_, at) => days[at] === day)]);
}

export function ShiftsScreen() {
  const { t } = useTranslation('shifts');
  const { access, can, storeId, timezone } = useScope();
  const { open } = useOpen();
  const hoursText = useHoursText();
  const today = useFormat().today();
  const navigation = useNavigation();
  const monday = weekOf(useParams<'Shifts'>()?.day ?? today);
  const [isCopying, setIsCopying] = useState(false);
  const [copied, setCopied] = useState<{ week: string; result: CopiedWeek }>();
  const [personId, setPersonId] = useState<string>();
  const { list, isOwn } = useWeekShifts(monday);
  const shifts = list.data;
  const week = list.hasNextPage ? undefined : shifts;
  const hasGrid = !isOwn && !!week?.length && (!!storeId || week.length <= limits.pageSize);
  const namesStores = isOwn ? access.listedStoreIds.length > 1 : !storeId;
  const mayEdit = can('shifts.edit');

  const showWeek = (day: string) => navigation.dispatch(CommonActions.setParams({ day }));
  const startCopy = () => setIsCopying(true);
  function showCopy(toWeek: string, result: CopiedWeek) {
    showWeek(toWeek);
    setCopied(result.skipped.length > 0 ? { week: toWeek, result } : undefined);
    if (result.skipped.length === 0) toast({ title: t('copied', { count: result.created }) });
  }

  return (
    <ListScreen
      title={t(isOwn ? 'ownTitle' : 'title')}
      subtitle={useZoneNote()}
      actions={[mayEdit && shifts && { icon: 'copy-outline', label: t('copyWeek'), onPress: startCopy }]}
      add={
        mayEdit && {
          label: t('newShift'),
          onPress: () => open('NewShift', { day: monday === weekOf(today) ? today : monday }),
        }
      }
      list={{ ...list, data: shifts && rowsOf(monday, shifts, timezone, !!week) }}
      lead={
        <View className="gap-3">
          <WeekPicker monday={monday} detail={week && t('scheduled', { hours: hoursText(week) })} onChange={showWeek} />
          {copied?.week === monday && <SkippedShifts result={copied.result} onClose={() => setCopied(undefined)} />}
          {hasGrid && <WeekGrid monday={monday} shifts={week} onOpenPerson={setPersonId} />}
          {mayEdit && week?.length === 0 && (
            <Button kind="outline" icon="copy-outline" label={t('copyPrevious')} onPress={startCopy} />
          )}
        </View>
      }
      row={(row) =>
        'day' in row ? (
          <DayHeading {...row} />
        ) : (
          <ShiftCard shift={row} heading={isOwn ? 'times' : 'person'} namesStore={namesStores} />
        )
      }
      empty={{ icon: 'calendar-outline', title: t('noShifts') }}
    >
      {isCopying && (
        <CopyWeekSheet
          fromWeek={shifts?.length ? monday : addDays(monday, -7)}
          onCopied={showCopy}
          onClose={() => setIsCopying(false)}
        />
      )}
      {personId && week && (
        <PersonWeekSheet
          monday={monday}
          shifts={week.filter(({ memberId }) => memberId === personId)}
          onClose={() => setPersonId(undefined)}
        />
      )}
    </ListScreen>
  );
}
