import type { StockTotal } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard } from '@/components/ui';
import { useUnits } from '../use-units';

export function TotalCard({ total, onPress }: { total: StockTotal; onPress: () => void }) {
  const { t } = useTranslation('stock');
  const { quantity } = useUnits();
  const { name, onHand, unit, storeCount, lowCount, negativeCount } = total;
  return (
    <RowCard
      lead={
        <IconCircle
          name="cube-outline"
          size="small"
          tone={negativeCount > 0 ? 'red' : lowCount > 0 ? 'amber' : 'grey'}
        />
      }
      title={name}
      figure={quantity(onHand, unit)}
      detail={t('inStores', { count: storeCount })}
      pills={
        lowCount > 0 && (
          <>
            <Pill tone="amber" icon="warning" label={t('lowIn', { stores: lowCount })} />
            {negativeCount > 0 && (
              <Pill tone="red" icon="alert-circle" label={t('negativeIn', { stores: negativeCount })} />
            )}
          </>
        )
      }
      onPress={onPress}
    />
  );
}
