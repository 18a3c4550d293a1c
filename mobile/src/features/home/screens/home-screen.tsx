import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Loaded, Screen, Tappable, Text } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { FirstSteps } from '../components/first-steps';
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

/** Reached from the screen named last, so they join the menu for someone who cannot open that one. */
const inner = [
  ['Activity', 'footsteps-outline', 'violet', 'Reports'],
  ['Suppliers', 'business-outline', 'teal', 'Purchasing'],
] as const;

export function HomeScreen() {
  const { t } = useTranslation(['common', 'home']);
  const { open, canOpen } = useOpen();
  const summary = useSummary({ live: true });
  const { can } = useScope();
  const entries = [
    ...menu.map(([name, icon, tone]) => ({ name, icon, tone, label: t(`screens.${name}`) })),
    ...inner
      .filter(([, , , parent]) => !canOpen(parent))
      .map(([name, icon, tone]) => ({ name, icon, tone, label: t(`home:${name}`) })),
  ].filter(({ name }) => canOpen(name));
  return (
    <Screen title={t('screens.Home')} header={<Greeting />} onRefresh={summary.refetch}>
      <Loaded reading={summary}>
        {(figures) => (
          <>
            <Tiles summary={figures} />
            {can('brand.edit') && !figures.orderCount && !figures.unfinishedOrderCount && <FirstSteps />}
            <NextShift shift={figures.nextShift} />
          </>
        )}
      </Loaded>
      <View className="-m-1.5 flex-row flex-wrap">
        {entries.map(({ name, icon, tone, label }) => (
          <View key={name} className="w-1/3 p-1.5">
            <Tappable
              role="button"
              aria-label={label}
              onPress={() => open(name)}
              className="aspect-square items-center justify-center gap-2 rounded-2xl border border-line bg-card active:bg-grey-tint"
            >
              <IconCircle name={icon} tone={tone} />
              <Text kind="tag">{label}</Text>
            </Tappable>
          </View>
        ))}
      </View>
    </Screen>
  );
}
