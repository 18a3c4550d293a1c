import { languageOf, roleNames, type Role } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useStoreName } from '@/hooks/useStores';

const MOST_STORES_NAMED = 5;

export function useRoleName(): (role: Role) => string {
  const language = languageOf(useTranslation().i18n.language);
  return (role) => roleNames[role][language];
}

/** An empty list is an owner's, who has every store. */
export function useStoreNames(): (storeIds: string[]) => string {
  const { t } = useTranslation(['team', 'common']);
  const storeName = useStoreName();
  return (storeIds) => {
    if (storeIds.length === 0) return t('common:allStores');
    return storeIds.length > MOST_STORES_NAMED
      ? t('storeCount', { count: storeIds.length })
      : storeIds.map(storeName).join(', ');
  };
}
