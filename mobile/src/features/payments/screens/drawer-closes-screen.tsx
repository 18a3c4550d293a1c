import { routes, type DrawerClose } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, ListScreen, Pill, Section, Text } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useParams } from '@/navigation/use-open';
import { useDifference } from '../use-difference';

function CloseCard({ close, storeName }: { close: DrawerClose; storeName?: string }) {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const [byline, difference] = [useByline(), useDifference()];
  return (
    <Section title={difference(close.differenceMinor)} detail={byline(close)}>
      <View className="gap-1">
        <Fact label={t('expected')} value={money(close.expectedMinor)} />
        <Fact label={t('counted')} value={money(close.countedMinor)} />
        <Fact label={t('left')} value={money(close.leftMinor)} />
        {close.revisedByMinor !== 0 && (
          <Fact label={t('revised')} value={difference(close.differenceMinor + close.revisedByMinor)} />
        )}
      </View>
      {close.note ? <Text>{close.note}</Text> : null}
      {storeName ? <Pill icon="storefront-outline" label={storeName} /> : null}
    </Section>
  );
}

export function DrawerClosesScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const scope = useScope();
  const { date } = useFormat();
  const storeName = useStoreName();
  const narrowed = useParams<'DrawerCloses'>();
  const storeId = narrowed?.storeId ?? scope.storeId;
  const place = storeId ? storeName(storeId) : t('common:allStores');
  return (
    <ListScreen
      title={t('closes')}
      subtitle={narrowed ? t('upTo', { place, day: date(narrowed.to) }) : place}
      list={useList(routes.listDrawerCloses, narrowed ?? scope.storeFilter, { live: true })}
      row={(close) => <CloseCard close={close} storeName={storeId ? undefined : storeName(close.storeId)} />}
      empty={{ icon: 'lock-closed-outline', title: t('noCloses'), detail: t('noClosesDetail') }}
    />
  );
}
