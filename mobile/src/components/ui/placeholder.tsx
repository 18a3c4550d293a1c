import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeFailure } from '@/i18n/failures';
import { useIsOnline } from '@/services/api/connection';
import { isRefused } from '@/services/api/failures';
import { palette } from '@/theme';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

export interface PlaceholderText {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

export function Placeholder({ icon, title, detail, action }: PlaceholderText) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconCircle name={icon} tone="grey" size="large" />
      <Text kind="heading" className="mt-2 text-center">
        {title}
      </Text>
      {detail ? (
        <Text kind="small" className="max-w-72 text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size="large" color={palette.brand} className="py-10" />;
}

export interface Reading<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Shows a reading's data, or else that it is loading, has failed, or was never synced. */
export function Loaded<Data>({ reading, children }: { reading: Reading<Data>; children: (data: Data) => ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, fetchStatus, refetch } = reading;
  // Cached data outlasts a failure, but not a refusal.
  if (data !== undefined && !isRefused(error, 403, 404)) return children(data);
  if (!isOnline)
    return <Placeholder icon="cloud-offline-outline" title={t('notSynced')} detail={t('notSyncedDetail')} />;
  if (!error || fetchStatus === 'fetching') return <Spinner />;
  return (
    <Placeholder
      icon="alert-circle-outline"
      {...describeFailure(error, t('loadFailed'))}
      action={{ label: t('tryAgain'), onPress: refetch }}
    />
  );
}
