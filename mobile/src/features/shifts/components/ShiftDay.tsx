import { dayOf, shiftMinutes, type Shift } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, IconCircle, Initial, Pill, RowCard, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useScope } from '@/hooks/useScope';
import { useStoreName } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';

export function ShiftDay({ day, shifts, isOwn }: { day: string; shifts: Shift[]; isOwn: boolean }) {
  const { t } = useTranslation('shifts');
  const { can, storeId, timezone } = useScope();
  const { open } = useOpen();
  const format = useFormat();
  const storeName = useStoreName();
  const heading = format.moment(day, { weekday: 'long', month: 'short', day: 'numeric' });
  const mayEdit = can('shifts.edit');

  function card(shift: Shift) {
    const name = format.person(shift.memberName);
    const times = `${format.time(shift.start)} – ${format.time(shift.end)}`;
    const store = !storeId && storeName(shift.storeId);
    const isOvernight = dayOf(shift.end, timezone) !== day;
    return (
      <RowCard
        key={shift.id}
        lead={isOwn ? <IconCircle name="time-outline" tone="blue" /> : <Initial of={name} />}
        title={isOwn ? times : name}
        detail={[!isOwn && times, shift.note].filter(Boolean).join('\n')}
        figure={t('hours', {
          hours: (shiftMinutes(shift) / 60).toLocaleString(format.locale, { maximumFractionDigits: 2 }),
        })}
        pills={
          (store || isOvernight) && (
            <>
              {store ? <Pill label={store} icon="storefront-outline" /> : null}
              {isOvernight && <Pill label={t('endsNextDay')} tone="violet" icon="moon-outline" />}
            </>
          )
        }
        onPress={mayEdit ? () => open('EditShift', { id: shift.id }) : undefined}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <Text kind="strong" role="heading" aria-level={2}>
            {heading}
          </Text>
          {shifts.length === 0 && <Text kind="small">{t('noShifts')}</Text>}
        </View>
        {day === format.today() && (
          <View>
            <Pill label={t('today')} tone="gold" />
          </View>
        )}
        {mayEdit && (
          <IconButton
            kind="soft"
            icon="add"
            label={t('addOn', { day: heading })}
            onPress={() => open('NewShift', { day })}
          />
        )}
      </View>
      {shifts.map(card)}
    </View>
  );
}
