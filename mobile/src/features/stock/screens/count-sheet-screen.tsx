import { routes } from '@backoffice/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, confirm, ListScreen, Text, toast } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { CountReviewSheet } from '../components/count-review-sheet';
import { CountRow, type CountRows } from '../components/count-row';
import { draftKey, eraseCountDraft, useCountDrafts, writeCountEntry, type CountDraft } from '../count-drafts';
import { useStoreStock } from '../use-stock-lists';

function useCountRows(storeId: string): CountRows {
  const key = draftKey(useScope().membership.id, storeId);
  const [openedAt] = useState(Date.now);
  const { data: clock, dataUpdatedAt } = useRead(routes.getCountClock, { storeId }, { live: true });
  const clockLeadMs = useRef<number>(undefined);
  useEffect(() => {
    // The phone's clock may have been set since an older reading.
    if (clock && dataUpdatedAt >= openedAt) clockLeadMs.current = Date.parse(clock.now) - dataUpdatedAt;
  }, [clock, dataUpdatedAt, openedAt]);
  return useMemo(() => {
    const boxes = new Map<string | undefined, TextInput | null>();
    return {
      draftKey: key,
      onType: (id, typed) =>
        writeCountEntry(key, id, typed && { ...typed, typedAt: Date.now(), clockLeadMs: clockLeadMs.current }),
      attach: (id, box) => void boxes.set(id, box),
      focus: (id) => boxes.get(id)?.focus(),
    };
  }, [key]);
}

function ReviewButton({ rows, onReview }: { rows: CountRows; onReview: (draft: CountDraft) => void }) {
  const { t } = useTranslation('stock');
  const draft = useCountDrafts((drafts) => drafts[rows.draftKey]) ?? {};
  const entries = Object.values(draft);
  function review() {
    const unreadable = entries.find(({ counted }) => counted === undefined);
    if (unreadable) toast({ tone: 'red', title: t('correctCount', { name: unreadable.name }) });
    else onReview(draft);
  }
  return <Button label={t('review', { total: entries.length })} disabled={entries.length === 0} onPress={review} />;
}

export function CountSheetScreen() {
  const { t } = useTranslation(['stock', 'common']);
  const { storeId } = useParams<'CountSheet'>();
  const { back } = useOpen();
  const storeName = useStoreName();
  const search = useSearch();
  const list = useStoreStock(storeId, { q: search.q });
  const rows = useCountRows(storeId);
  const [reviewed, setReviewed] = useState<CountDraft>();

  async function startAgain() {
    const question = {
      title: t('startAgainTitle'),
      detail: t('common:discardDetail'),
      confirmLabel: t('common:discard'),
    };
    if (await confirm({ ...question, icon: 'trash-outline' })) eraseCountDraft(rows.draftKey);
  }
  function finish() {
    eraseCountDraft(rows.draftKey);
    setReviewed(undefined);
    back();
  }
  return (
    <ListScreen
      title={t('countSheet')}
      subtitle={storeName(storeId)}
      actions={[{ icon: 'trash-outline', label: t('startAgain'), onPress: startAgain }]}
      list={list}
      search={search}
      lead={<Text kind="small">{t('countSheetDetail')}</Text>}
      empty={{ icon: 'cube-outline', title: t('empty'), detail: t('emptyForCounter') }}
      row={(item, index) => <CountRow item={item} nextId={list.data?.[index + 1]?.id} rows={rows} />}
      footer={<ReviewButton rows={rows} onReview={setReviewed} />}
    >
      {reviewed && (
        <CountReviewSheet
          storeId={storeId}
          draftKey={rows.draftKey}
          draft={reviewed}
          onSaved={finish}
          onClose={() => setReviewed(undefined)}
        />
      )}
    </ListScreen>
  );
}
