import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Pill, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';
import { useDayName } from '../use-week-wording';

export function DayHeading({ day, isFree }: { day: string; isFree: boolean }) {
  const { t } = useTranslation('shifts');
  const { open, canOpen } = useOpen();
  const format = useFormat();
  const name = useDayName()(day);
  return (
    <View className="flex-row items-center gap-2 border-t border-line pl-1 pt-3">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text kind="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          {day === format.today() && (
            <View>
              <Pill label={t('today')} tone="gold" />
            </View>
          )}
        </View>
        {isFree && <Text kind="small">{t('noShifts')}</Text>}
      </View>
      {canOpen('NewShift') && (
        <IconButton
          kind="soft"
          icon="add"
          label={t('addOn', { day: name })}
          onPress={() => open('NewShift', { day })}
        />
      )}
    </View>
  );
}
