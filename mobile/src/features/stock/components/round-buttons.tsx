import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceSheet } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';

/** The jobs that take many items at once. */
export function RoundButtons({ mayCount, mayMove }: { mayCount: boolean; mayMove: boolean }) {
  const { t } = useTranslation(['stock', 'common']);
  const { storeId } = useScope();
  const { open } = useOpen();
  const { data: stores = [] } = useStores('stock.count');
  const [isChoosing, setIsChoosing] = useState(false);
  function count(chosen: string | null) {
    setIsChoosing(!chosen);
    if (chosen) open('CountSheet', { storeId: chosen });
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {mayCount && (
        <Button
          kind="outline"
          className="grow"
          icon="clipboard-outline"
          label={t('countSheet')}
          onPress={() => count(storeId)}
        />
      )}
      {mayMove && (
        <Button
          kind="outline"
          className="grow"
          icon="swap-horizontal"
          label={t('move')}
          onPress={() => open('StockTransfer')}
        />
      )}
      {isChoosing && (
        <ChoiceSheet
          title={t('common:store')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          isSelected={() => false}
          onPick={count}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
