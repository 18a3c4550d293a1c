import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Loaded, Screen, Tappable, Text } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';
import { Greeting } from '../components/greeting';
import { NextShift } from '../components/next-shift';
import { Tiles } from '../components/tiles';
import { useSummary } from '../use-summary';

const menu = [
  ['Orders', 'receipt-outline', 'red'],
  ['Catalog', 'pricetags-outline', 'violet'],
  ['Inventory', 'cube-outline', 'amber'],
  ['Purchasing', 'cart-outline', 'teal'],
  ['Team', 'people-outline', 'blue'],
  ['Shifts', 'calendar-outline', 'violet'],
  ['Customers', 'person-circle-outline', 'green'],
  ['Reports', 'bar-chart-outline', 'blue'],
  ['Settings', 'settings-outline', 'grey'],
] as const;

export function HomeScreen() {
  const { t } = useTranslation();
  const { open, canOpen } = useOpen();
  const summary = useSummary();
  return (
    <Screen title={t('screens.Home')} header={<Greeting />} onRefresh={summary.refetch}>
      <Loaded reading={summary}>
        {(figures) => (
          <>
            <Tiles summary={figures} />
            <NextShift shift={figures.nextShift} />
          </>
        )}
      </Loaded>
      <View className="-m-1.5 flex-row flex-wrap">
        {menu
          .filter(([name]) => canOpen(name))
          .map(([name, icon, tone]) => (
            <View key={name} className="w-1/3 p-1.5">
              <Tappable
                role="button"
                aria-label={t(`screens.${name}`)}
                onPress={() => open(name)}
                className="aspect-square items-center justify-center gap-2 rounded-2xl border border-line bg-card active:bg-grey-tint"
              >
                <IconCircle name={icon} tone={tone} />
                <Text kind="tag">{t(`screens.${name}`)}</Text>
              </Tappable>
            </View>
          ))}
      </View>
    </Screen>
  );
}
