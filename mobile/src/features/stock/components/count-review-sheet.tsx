import { routes, type ComparedCount } from '@backoffice/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, Fact, Loaded, Sheet, Text } from '@/components/ui';
import { useAction, type Send } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { cacheKey } from '@/services/api/cache';
import { call } from '@/services/api/client';
import { eraseSavedEntries, linesOfDraft, type CountDraft } from '../count-drafts';
import { useUnits } from '../use-units';

function Difference({ line: { name, unit, counted, onRecord, difference, superseded } }: { line: ComparedCount }) {
  const { t } = useTranslation('stock');
  const { quantity, change } = useUnits();
  return (
    <View className="gap-0.5 border-t border-line py-3">
      <Fact strong label={name} value={superseded ? t('skipped') : change(difference, unit)} />
      <Text kind="small">
        {superseded
          ? t('superseded')
          : t('countedAgainst', { counted: quantity(counted, unit), held: quantity(onRecord, unit) })}
      </Text>
    </View>
  );
}

interface Props {
  storeId: string;
  draftKey: string;
  draft: CountDraft;
  onSaved: () => void;
  onClose: () => void;
}

export function CountReviewSheet({ storeId, draftKey, draft, onSaved, onClose }: Props) {
  const { t } = useTranslation('stock');
  const { run, isSaving } = useAction();
  const { brandId } = useScope();
  const [openedAt] = useState(Date.now);
  // Read once for each opening, so that what is saved is what was shown.
  const review = useQuery({
    queryKey: cacheKey(brandId, routes.countStock, openedAt),
    staleTime: 'static',
    gcTime: 0,
    async queryFn() {
      const { now } = await call(routes.getCountClock, { storeId });
      const lines = linesOfDraft(draft, Date.parse(now) - Date.now());
      return (await call(routes.countStock, { storeId, lines, dryRun: true })).lines;
    },
  });
  const lines = review.data?.map(({ stockItemId, counted, countedAt }) => ({ stockItemId, counted, countedAt })) ?? [];
  const differing = review.data?.filter(({ difference, superseded }) => difference !== 0 || superseded) ?? [];

  async function save(send: Send) {
    await send(routes.countStock, { storeId, lines });
    eraseSavedEntries(draftKey, draft);
  }
  return (
    <Sheet
      title={t('differences')}
      onClose={onClose}
      holdsList
      footer={
        review.data && (
          <Button label={t('saveCount')} busy={isSaving} onPress={() => run(save, { done: t('updated'), onSaved })} />
        )
      }
    >
      <Loaded reading={review}>
        {() => (
          <FlatList
            data={differing}
            keyExtractor={({ stockItemId }) => stockItemId}
            renderItem={({ item }) => <Difference line={item} />}
            tabIndex={0}
            contentContainerClassName="px-5"
            ListHeaderComponent={
              <View className="gap-0.5 py-4">
                <Text kind="strong">
                  {t('matching', { matching: lines.length - differing.length, total: lines.length })}
                </Text>
                <Text kind="small">{t('reviewDetail')}</Text>
              </View>
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}
