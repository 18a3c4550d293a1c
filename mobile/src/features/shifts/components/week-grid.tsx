import { dayOf, daysOfWeek, inZone, type Shift } from '@backoffice/core';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { tints } from '@/theme';
import { useHoursText } from '../use-hours-text';

const MOST_IN_A_CELL = 2;
const NAME_COLUMN = 'min-w-0 flex-[2]';
const DAY_COLUMN = 'min-w-[36px] flex-1';

/** "9:00 AM" as "9a", and "17:30" as it is. */
const shortened = (time: string) =>
  time.replace(/[:.]00/, '').replace(/\s*([ap])\.?\s*m\.?/i, (_, half: string) => half.toLowerCase());

/** Mornings, afternoons and nights each have a colour, so that a gap in cover stands out. */
const toneOf = (hour: number) => (hour < 5 || hour >= 18 ? 'violet' : hour < 12 ? 'amber' : 'blue');

/** Hidden from screen readers, which get each shift with its day once the row is opened. */
function DayCell({ shifts }: { shifts: Shift[] }) {
  const { timezone } = useScope();
  const { time } = useFormat();
  return (
    <View aria-hidden className={`${DAY_COLUMN} gap-0.5 px-px`}>
      {shifts.slice(0, MOST_IN_A_CELL).map(({ id, start, end }) => {
        const tone = toneOf(inZone(start, timezone).hour);
        return (
          <View key={id} className={`items-center rounded-lg py-0.5 ${tints[tone]}`}>
            {[start, end].map((moment) => (
              <Text key={moment} kind="caption" tone={tone} className="tracking-tighter">
                {shortened(time(moment))}
              </Text>
            ))}
          </View>
        );
      })}
      {shifts.length > MOST_IN_A_CELL && (
        <Text kind="caption" className="text-center">{`+${shifts.length - MOST_IN_A_CELL}`}</Text>
      )}
    </View>
  );
}

interface Props {
  monday: string;
  shifts: Shift[];
  onOpenPerson: (memberId: string) => void;
}

/** The whole week: a row for each person, and a column for each day. */
export function WeekGrid({ monday, shifts, onOpenPerson }: Props) {
  const { timezone } = useScope();
  const format = useFormat();
  const hoursText = useHoursText();
  const [days, today] = [daysOfWeek(monday), format.today()];
  const dated = shifts.map((shift) => ({ ...shift, day: dayOf(shift.start, timezone) }));
  const people = [...new Map(shifts.map(({ memberId, memberName }) => [memberId, format.person(memberName)]))].sort(
    ([, one], [, other]) => one.localeCompare(other),
  );
  return (
    <View className="-mx-4 border-y border-line bg-card">
      <View aria-hidden className="flex-row py-1 pl-2 pr-1">
        <View className={NAME_COLUMN} />
        {days.map((day) => (
          <View key={day} className={`${DAY_COLUMN} items-center rounded-lg ${day === today ? 'bg-gold' : ''}`}>
            <Text kind="caption" tone="ink">
              {format.moment(day, { weekday: 'short' })}
            </Text>
            <Text kind="tag">{format.moment(day, { day: 'numeric' })}</Text>
          </View>
        ))}
      </View>
      {people.map(([memberId, name]) => {
        const own = dated.filter((shift) => shift.memberId === memberId);
        return (
          <Tappable
            key={memberId}
            role="button"
            onPress={() => onOpenPerson(memberId)}
            className="min-h-11 flex-row items-center border-t border-line py-0.5 pl-2 pr-1 active:bg-grey-tint"
          >
            <View className={NAME_COLUMN}>
              <Text kind="tag" numberOfLines={1}>
                {name}
              </Text>
              <Text kind="caption">{hoursText(own)}</Text>
            </View>
            {days.map((day) => (
              <DayCell key={day} shifts={own.filter((shift) => shift.day === day)} />
            ))}
          </Tappable>
        );
      })}
    </View>
  );
}
