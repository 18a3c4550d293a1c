import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Figure, Figures, IconCircle, Loaded, RowCard, Screen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStoreName } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';
import { Greeting } from '../components/Greeting';
import { useSummary } from '../useSummary';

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

const tiles = [
  ['salesTotalMinor', 'sales', 'trending-up', 'green'],
  ['cashInDrawerMinor', 'cash', 'cash-outline', 'teal'],
  ['orderCount', 'orders', 'receipt-outline', 'blue'],
  ['lowStockCount', 'low', 'warning-outline', 'amber'],
  ['openPurchaseOrders', 'purchases', 'cart-outline', 'violet'],
] as const;

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const { open, canOpen } = useOpen();
  const summary = useSummary();
  const format = useFormat();
  const storeName = useStoreName();
  const shift = summary.data?.nextShift;
  return (
    <Screen title={t('common:screens.Home')} header={<Greeting />} onRefresh={summary.refetch}>
      <Loaded reading={summary}>
        {(figures) => (
          <Figures>
            {tiles.map(([field, label, icon, tone]) => {
              const value = figures[field];
              return (
                value !== undefined && (
                  <Figure
                    key={field}
                    icon={icon}
                    tone={tone}
                    label={t(label)}
                    value={field.endsWith('Minor') ? format.money(value) : format.number(value)}
                  />
                )
              );
            })}
          </Figures>
        )}
      </Loaded>
      {shift && (
        <RowCard
          lead={<IconCircle name="time-outline" tone="blue" />}
          title={t('nextShift')}
          detail={`${format.dateTime(shift.start)} · ${storeName(shift.storeId) ?? ''}`}
        />
      )}
      <View className="-m-1.5 flex-row flex-wrap">
        {menu
          .filter(([name]) => canOpen(name))
          .map(([name, icon, tone]) => (
            <View key={name} className="w-1/3 p-1.5">
              <Pressable
                role="button"
                aria-label={t(`common:screens.${name}`)}
                onPress={() => open(name)}
                className="aspect-square items-center justify-center gap-2 rounded-2xl border border-line bg-card active:bg-grey-tint"
              >
                <IconCircle name={icon} tone={tone} />
                <Text kind="tag">{t(`common:screens.${name}`)}</Text>
              </Pressable>
            </View>
          ))}
      </View>
    </Screen>
  );
}
