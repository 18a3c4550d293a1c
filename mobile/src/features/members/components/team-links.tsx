import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconCircle, Text } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';

const links = [
  ['Shifts', 'calendar-outline', 'violet', 'common:screens.Shifts'],
  ['Performance', 'podium-outline', 'blue', 'performance'],
  ['AccessLog', 'document-text-outline', 'amber', 'log'],
] as const;

export function TeamLinks() {
  const { t } = useTranslation(['members', 'common']);
  const { open, canOpen } = useOpen();
  return (
    <View className="flex-row gap-2">
      {links
        .filter(([name]) => canOpen(name))
        .map(([name, icon, tone, label]) => (
          <Pressable
            key={name}
            role="button"
            aria-label={t(label)}
            onPress={() => open(name)}
            className="flex-1 items-center gap-1 rounded-2xl border border-line bg-card px-1 py-2.5 active:bg-grey-tint"
          >
            <IconCircle name={icon} tone={tone} size="small" />
            <Text kind="tag" className="text-center">
              {t(label)}
            </Text>
          </Pressable>
        ))}
    </View>
  );
}
