import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

/** Counted less expected, in words. */
export function useDifference(): (differenceMinor: number) => string {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  return (minor) => (minor === 0 ? t('exact') : t(minor < 0 ? 'short' : 'over', { amount: money(Math.abs(minor)) }));
}
