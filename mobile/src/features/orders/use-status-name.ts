import { useTranslation } from 'react-i18next';

const translated = ['new', 'preparing', 'ready', 'completed', 'cancelled'] as const;

/** The usual steps are translated, and a store's own keep their letter case, if they have any capital. */
export function useStatusName(): (status: string) => string {
  const { t } = useTranslation('orders');
  return (status) => {
    const known = translated.find((name) => name === status);
    if (known) return t(known);
    return status === status.toLowerCase() ? status.charAt(0).toUpperCase() + status.slice(1) : status;
  };
}
