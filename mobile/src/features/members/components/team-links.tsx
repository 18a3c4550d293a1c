import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Tappable, Text } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';

const links = [
  ['Shifts', 'calendar-outline', 'violet', 'common:screens.Shifts'],
  ['Performance', 'podium-outline', 'blue', 'performance'],
  ['Roles', 'ribbon-outline', 'green', 'roles'],
  ['AccessLog', 'document-text-outline', 'amber', 'log'],
] as const;

export function TeamLinks() {
  const { t } = useTranslation(['members', 'common']);
  const { open, canOpen } = useOpen();
  return (
    <View className="flex-row flex-wrap gap-2">
      {links
        .filter(([name]) => canOpen(name))
        .map(([name, icon, tone, label]) => (
          <Tappable
            key={name}
            role="button"
            aria-label={t(label)}
            onPress={() => open(name)}
            className="min-w-14 grow items-center gap-1 rounded-2xl border border-line bg-card px-1 py-2.5 active:bg-grey-tint"
          >
            <IconCircle name={icon} tone={tone} size="small" />
            <Text kind="tag" className="text-center">
              {t(label)}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}
