import type { StockItem } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export const needsAttention = ({ low, onHand }: StockItem): boolean => low || onHand < 0;

/** For an item that needs attention. */
export function LevelPill({ item }: { item: StockItem }) {
  const { t } = useTranslation('stock');
  return item.onHand < 0 ? (
    <Pill tone="red" icon="alert-circle" label={t('negative')} />
  ) : (
    <Pill tone="amber" icon="warning" label={t('low')} />
  );
}
