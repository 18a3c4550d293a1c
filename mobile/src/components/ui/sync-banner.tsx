import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useLastSync } from '@/hooks/use-last-sync';
import { useIsOnline } from '@/services/api/connection';
import { Icon } from './icon';
import { Text } from './text';

/** Says why the screen's data is not current, and how old it is. */
export function SyncBanner() {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const isOnline = useIsOnline();
  const lastSync = useLastSync();
  if (isOnline && !lastSync) return null;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center justify-center gap-2 bg-cream px-4 py-2">
      <Icon name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'} size={18} color="amber" />
      <View className="shrink">
        <Text kind="label" tone="amber">
          {t(isOnline ? 'stale' : 'offline')}
        </Text>
        {lastSync ? (
          <Text kind="caption" tone="amber">
            {t('lastSync', { time: dateTime(new Date(lastSync).toISOString()) })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
