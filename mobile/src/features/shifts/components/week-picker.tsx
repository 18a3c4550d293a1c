import { addDays, weekOf } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useWeekName } from '../use-week-wording';

interface Props {
  monday: string;
  detail?: string;
  onChange: (monday: string) => void;
}

export function WeekPicker({ monday, detail, onChange }: Props) {
  const { t } = useTranslation('shifts');
  const weekName = useWeekName();
  const thisMonday = weekOf(useFormat().today());
  return (
    <View className="rounded-2xl border border-line bg-card p-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          repeats
          kind="soft"
          icon="chevron-back"
          label={t('previousWeek')}
          onPress={() => onChange(addDays(monday, -7))}
        />
        <View aria-live="polite" className="flex-1">
          <Text kind="strong" className="text-center">
            {weekName(monday)}
          </Text>
          {detail ? (
            <Text kind="small" className="text-center">
              {detail}
            </Text>
          ) : null}
        </View>
        <IconButton
          repeats
          kind="soft"
          icon="chevron-forward"
          label={t('nextWeek')}
          onPress={() => onChange(addDays(monday, 7))}
        />
      </View>
      {monday !== thisMonday && <Button kind="link" label={t('thisWeek')} onPress={() => onChange(thisMonday)} />}
    </View>
  );
}
