import { manualCashKinds, routes, takesCashOut } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListScreen, Loaded, Pill, RowCard, Section, Text } from '@/components/ui';
import { useSummary } from '@/features/home/useSummary';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useStoreName } from '@/hooks/useStores';
import { CashEntrySheet, type ManualKind } from '../components/CashEntrySheet';

export function CashDrawerScreen() {
  const { t } = useTranslation(['cash', 'common']);
  const { storeId, storeFilter } = useScope();
  const { money, dateTime, person } = useFormat();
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
        <Section title={t('balance')}>
          <Loaded reading={summary}>
            {({ cashInDrawerMinor }) =>
              cashInDrawerMinor !== undefined && <Text kind="display">{money(cashInDrawerMinor)}</Text>
            }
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
      row={(entry) => (
        <RowCard
          title={t(`kinds.${entry.kind}`)}
          figure={money(takesCashOut(entry.kind) ? -entry.amountMinor : entry.amountMinor)}
          detail={entry.note}
          pills={[
            dateTime(entry.at),
            entry.userName && person(entry.userName),
            !storeId && storeName(entry.storeId),
          ].map((label, index) => (label ? <Pill key={index} label={label} /> : null))}
        />
      )}
      empty={{ icon: 'cash-outline', title: t('empty'), detail: t('emptyDetail') }}
    >
      {adding && <CashEntrySheet kind={adding} onClose={() => setAdding(undefined)} />}
    </ListScreen>
  );
}
