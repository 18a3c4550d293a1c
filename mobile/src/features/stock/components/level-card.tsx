import type { StockItem } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, RowCard, type IconName } from '@/components/ui';
import { useUnits } from '../use-units';
import { LevelPill, needsAttention } from './level-pill';

interface Props {
  item: StockItem;
  title: string;
  icon: IconName;
  onPress: () => void;
}

export function LevelCard({ item, icon, ...card }: Props) {
  const { t } = useTranslation('stock');
  const { quantity } = useUnits();
  return (
    <RowCard
      {...card}
      lead={<IconCircle name={icon} size="small" tone={item.onHand < 0 ? 'red' : item.low ? 'amber' : 'grey'} />}
      figure={quantity(item.onHand, item.unit)}
      detail={t('reorderAt', { quantity: quantity(item.reorderLevel, item.unit) })}
      pills={needsAttention(item) && <LevelPill item={item} />}
    />
  );
}
