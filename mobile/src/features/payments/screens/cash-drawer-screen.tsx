import { manualCashKinds, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Headline, ListScreen, Loaded, Section } from '@/components/ui';
import { useSummary } from '@/features/home/use-summary';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { CashEntryCard } from '../components/cash-entry-card';
import { CashEntrySheet, type ManualKind } from '../components/cash-entry-sheet';

export function CashDrawerScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const { storeId, storeFilter } = useScope();
  const { money } = useFormat();
  const storeName = useStoreName();
  const summary = useSummary({ live: true });
  const entries = useList(routes.listCashEntries, storeFilter, { live: true });
  const [adding, setAdding] = useState<ManualKind>();
  return (
    <ListScreen
      title={t('title')}
      subtitle={storeId ? storeName(storeId) : t('common:allStores')}
      list={{ ...entries, refetch: () => Promise.all([entries.refetch(), summary.refetch()]) }}
      lead={
        <Section>
          <Loaded reading={summary}>
            {({ cashInDrawerMinor = 0 }) => <Headline label={t('balance')} value={money(cashInDrawerMinor)} />}
          </Loaded>
          <View className="flex-row flex-wrap gap-2">
            {manualCashKinds.map((kind) => (
              <Button
                key={kind}
                kind="outline"
                label={t(`kinds.${kind}`)}
                onPress={() => setAdding(kind)}
                className={kind === 'float' ? 'w-full' : 'flex-1'}
              />
            ))}
          </View>
        </Section>
      }
      row={(entry) => <CashEntryCard entry={entry} storeName={storeId ? undefined : storeName(entry.storeId)} />}
      empty={{ icon: 'cash-outline', title: t('empty'), detail: t('emptyDetail') }}
    >
      {adding && <CashEntrySheet kind={adding} onClose={() => setAdding(undefined)} />}
    </ListScreen>
  );
}
