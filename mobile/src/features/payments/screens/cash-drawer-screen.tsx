import { canVoidCashEntry, manualCashKinds, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Headline, LinkRow, ListScreen, Loaded, Section } from '@/components/ui';
import { useSummary } from '@/features/home/use-summary';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { CashEntryCard } from '../components/cash-entry-card';
import { CashEntrySheet, type ManualKind } from '../components/cash-entry-sheet';
import { CloseDrawerSheet } from '../components/close-drawer-sheet';

export function CashDrawerScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const { storeId, storeFilter, can } = useScope();
  const { open } = useOpen();
  const { money } = useFormat();
  const storeName = useStoreName();
  const summary = useSummary({ live: true });
  const entries = useList(routes.listCashEntries, storeFilter, { live: true });
  const [sheet, setSheet] = useState<ManualKind | 'close'>();
  const close = () => setSheet(undefined);
  const mayManage = can('cash.manage');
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
          {mayManage && (
            <View className="flex-row flex-wrap gap-2">
              {[...manualCashKinds, 'close' as const].map((kind) => (
                <Button
                  key={kind}
                  kind="outline"
                  label={t(kind === 'close' ? 'closeDrawer' : `kinds.${kind}`)}
                  onPress={() => setSheet(kind)}
                  className={kind === 'pay_in' || kind === 'pay_out' ? 'grow basis-1/3' : 'w-full'}
                />
              ))}
            </View>
          )}
          <LinkRow icon="lock-closed-outline" tone="teal" label={t('closes')} onPress={() => open('DrawerCloses')} />
        </Section>
      }
      row={(entry) => (
        <CashEntryCard
          entry={entry}
          storeName={storeId ? undefined : storeName(entry.storeId)}
          onPress={mayManage && canVoidCashEntry(entry) ? () => open('CashEntry', { id: entry.id }) : undefined}
        />
      )}
      empty={{ icon: 'cash-outline', title: t('empty'), detail: mayManage ? t('emptyDetail') : undefined }}
    >
      {sheet === 'close' ? (
        <CloseDrawerSheet onClose={close} />
      ) : (
        sheet && <CashEntrySheet kind={sheet} onClose={close} />
      )}
    </ListScreen>
  );
}
