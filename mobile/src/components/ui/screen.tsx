import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOnline, useIsOnline } from '@/services/api/connection';
import { palette } from '@/theme';
import { IconButton, type IconAction } from './button';
import { Icon } from './icon';
import { Scroller, type ScrollerProps } from './scroller';
import { Text } from './text';

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** Round buttons at the right of the header. */
  actions?: (IconAction | false | undefined)[];
  /** Replaces the header's content, as on Home. */
  header?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function TitleRow({ title, subtitle, actions = [] }: FrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const hasBack = useNavigationState(({ type, routes }) => type === 'stack' && routes[0]?.key !== key);
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {hasBack && <IconButton kind="onBrand" icon="arrow-back" label={t('back')} onPress={navigation.goBack} />}
      <View className="flex-1 pl-1">
        <Text kind="title" tone="white" role="heading" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="small" tone="white" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.map((action) => action && <IconButton key={action.label} kind="onBrand" {...action} />)}
    </View>
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center justify-center gap-2 bg-cream px-4 py-2">
      <Icon name="cloud-offline-outline" size={18} color="amber" />
      <Text kind="label" tone="amber" className="shrink">
        {t('offline')}
      </Text>
    </View>
  );
}

/** The red header, the offline banner, and room for the keyboard and the home bar. Its content does not scroll. */
export function Frame(props: FrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isTab = useNavigationState(({ type }) => type === 'tab');
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="bg-brand px-4 pb-4" style={{ paddingTop: top + 12 }}>
        {props.header ?? <TitleRow {...props} />}
      </View>
      <OfflineBanner />
      <View className="flex-1">{props.children}</View>
      {props.footer ? <View className="gap-3 border-t border-line bg-card px-4 py-3">{props.footer}</View> : null}
      {!isTab && <View className={props.footer ? 'bg-card' : 'bg-page'} style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;
  const refresh = () => {
    if (!isOnline()) return;
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} colors={[palette.brand]} tintColor={palette.brand} />
  );
}

/** A scrolling page of sections. */
export function Screen({
  children,
  onRefresh,
  submitCount,
  ...frame
}: FrameProps & ScrollerProps & { onRefresh?: () => Promise<unknown> }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <Frame {...frame}>
      <Scroller
        submitCount={submitCount}
        refreshControl={refreshControl}
        contentContainerClassName="gap-4 p-4"
        tabIndex={0}
      >
        {children}
      </Scroller>
    </Frame>
  );
}
