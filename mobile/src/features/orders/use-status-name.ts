import { useTranslation } from 'react-i18next';

const translated = ['new', 'preparing', 'ready', 'completed', 'cancelled'] as const;

/** The usual steps are translated, and a store's own are shown as it named them. */
export function useStatusName(): (status: string) => string {
  const { t } = useTranslation('orders');
  return (status) => {
    const known = translated.find((name) => name === status);
    return known ? t(known) : status.charAt(0).toUpperCase() + status.slice(1);
  };
}
