import { addDays, dayOf, reachOf, routes, weekOf } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Loaded, Screen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useAll } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useOpen } from '@/navigation/useOpen';
import { ShiftDay } from '../components/ShiftDay';

export function ShiftsScreen() {
  const { t } = useTranslation('shifts');
  const { role, can, storeFilter, timezone } = useScope();
  const { open } = useOpen();
  const format = useFormat();
  const today = format.today();
  const [monday, setMonday] = useState(weekOf(today));
  const sunday = addDays(monday, 6);
  const shifts = useAll(routes.listShifts, { ...storeFilter, from: monday, to: sunday }, { live: true });
  const days = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
  const isThisWeek = monday === weekOf(today);
  const isOwn = reachOf(role, 'shifts.read') === 'self';
  const add = () => open('NewShift', { day: isThisWeek ? today : monday });

  return (
    <Screen
      title={t(isOwn ? 'ownTitle' : 'title')}
      subtitle={t('timesIn', { zone: timezone.replaceAll('_', ' ') })}
      actions={[can('shifts.edit') && { icon: 'add', label: t('newShift'), onPress: add }]}
      onRefresh={shifts.refetch}
    >
      <View className="rounded-2xl border border-line bg-card p-2">
        <View className="flex-row items-center gap-2">
          <IconButton
            kind="soft"
            icon="chevron-back"
            label={t('previousWeek')}
            onPress={() => setMonday(addDays(monday, -7))}
          />
          <Text kind="strong" aria-live="polite" className="flex-1 text-center">
            {`${format.moment(monday, { month: 'short', day: 'numeric' })} – ${format.date(sunday)}`}
          </Text>
          <IconButton
            kind="soft"
            icon="chevron-forward"
            label={t('nextWeek')}
            onPress={() => setMonday(addDays(monday, 7))}
          />
        </View>
        {!isThisWeek && <Button kind="link" label={t('thisWeek')} onPress={() => setMonday(weekOf(today))} />}
      </View>
      <Loaded reading={shifts}>
        {(week) =>
          days.map((day) => (
            <ShiftDay
              key={day}
              day={day}
              isOwn={isOwn}
              shifts={week.filter(({ start }) => dayOf(start, timezone) === day)}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
