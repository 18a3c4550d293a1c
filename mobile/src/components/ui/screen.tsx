import { useIsFocused, useNavigation, useNavigationState, useRoute, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOnline } from '@/services/api/connection';
import { palette } from '@/theme';
import { IconButton, type IconAction } from './button';
import { Scroller, type ScrollerProps } from './scroller';
import { SyncBanner } from './sync-banner';
import { Text } from './text';
import { useHeaderHeight } from './toast';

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
          <Text kind="small" tone="white">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.map((action) => action && <IconButton key={action.label} kind="onBrand" {...action} />)}
    </View>
  );
}

function Header(props: FrameProps) {
  const { top } = useSafeAreaInsets();
  const isInView = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isInView && height > 0) useHeaderHeight.setState({ height });
  }, [isInView, height]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View className="bg-brand px-4 pb-4" style={{ paddingTop: top + 12 }}>
        {props.header ?? <TitleRow {...props} />}
      </View>
      <SyncBanner />
    </View>
  );
}

/** The red header, the sync banner, and room for the keyboard and the home bar. Its content does not scroll. */
export function Frame(props: FrameProps) {
  const { bottom } = useSafeAreaInsets();
  const isTab = useNavigationState(({ type }) => type === 'tab');
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <Header {...props} />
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
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <Frame {...frame}>
      <Scroller
        ref={scroller}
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
