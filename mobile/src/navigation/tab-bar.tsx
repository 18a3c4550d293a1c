import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useSummary } from '@/features/home/use-summary';
import type { TabName } from './screen-table';

const icons = {
  Home: 'home',
  Orders: 'receipt',
  Shifts: 'calendar',
  Inventory: 'cube',
  Team: 'people',
  Reports: 'bar-chart',
  Customers: 'person-circle',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  // The one poll behind Home's tiles and the count on the Orders tab.
  const unfinished = useSummary({ live: true }).data?.unfinishedOrderCount ?? 0;
  return (
    <View className="bg-page">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl border-x border-t border-line bg-card px-1 pt-2 shadow-lg shadow-ink/10"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {state.routes.map(({ key, name }, index) => {
          const tab = name as TabName;
          const isActive = index === state.index;
          const count = tab === 'Orders' ? unfinished : 0;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={isActive}
              aria-label={count > 0 ? t('unfinishedOrders', { count }) : t(`screens.${tab}`)}
              onPress={() => {
                // The open tab's list hears this, and scrolls to its top.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                if (!isActive) navigation.navigate(name);
              }}
              className="min-h-12 flex-1 items-center gap-0.5 active:opacity-60"
            >
              <View className={`rounded-2xl px-4 py-1.5 ${isActive ? 'bg-red-tint' : 'bg-transparent'}`}>
                <Icon
                  name={isActive ? icons[tab] : `${icons[tab]}-outline`}
                  size={24}
                  color={isActive ? 'brand' : 'hint'}
                />
              </View>
              <Text
                kind={isActive ? 'tag' : 'caption'}
                tone={isActive ? 'red' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`screens.${tab}`)}
              </Text>
              {/* After the label, in the order that the tab's name reads them. */}
              {count > 0 && (
                <View className="absolute -top-1 left-1/2 ml-2 min-w-5 items-center rounded-full border-2 border-white bg-brand px-1">
                  <Text kind="tag" tone="white" maxFontSizeMultiplier={1.2}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
