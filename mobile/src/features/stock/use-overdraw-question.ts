import type { StockItem } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/components/ui';
import { useUnits } from './use-units';

/** What to ask before taking more of an item than is on record. */
export function useOverdrawQuestion(): (item: StockItem, taken: number) => Question | false {
  const { t } = useTranslation(['stock', 'common']);
  const { quantity } = useUnits();
  return ({ name, onHand, unit }, taken) => {
    const [held, amount, left] = [onHand, taken, onHand - taken].map((value) => quantity(value, unit));
    return (
      taken > onHand && {
        icon: 'warning-outline',
        title: t('overdrawTitle'),
        detail: t('overdrawDetail', { name, held, amount, left }),
        confirmLabel: t('common:saveAnyway'),
        cancelLabel: t('common:keepEditing'),
      }
    );
  };
}
