import { compareStores, languageOf, roleNames, type AccessLogEntry, type Grant, type Role } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useStores } from '@/hooks/use-stores';

const MOST_STORES_NAMED = 3;

export function useRoleName(): (role: Role) => string {
  const language = languageOf(useTranslation().i18n.language);
  return (role) => roleNames[role][language];
}

/** An empty list is an owner's, who has every store. */
export function useStoreNames(most = MOST_STORES_NAMED, separator = ', '): (storeIds: string[]) => string {
  const { t } = useTranslation(['members', 'common']);
  const { data: stores = [] } = useStores();
  return (storeIds) => {
    if (storeIds.length === 0) return t('common:allStores');
    const held = new Set(storeIds);
    const names = stores.filter(({ id }) => held.has(id)).map(({ name }) => name);
    // The stores have not been read yet.
    if (names.length === 0) return t('storeCount', { count: storeIds.length });
    // "And 1 more" is no shorter than the name.
    const named = storeIds.length > most + 1 ? names.slice(0, most) : names;
    const count = storeIds.length - named.length;
    return [...named, ...(count > 0 ? [t('moreStores', { count })] : [])].join(separator);
  };
}

/** For a line that may be cut short, where a count says more than the first few names. */
export function useStoreSummary(): (storeIds: string[]) => string {
  const { t } = useTranslation('members');
  const storeNames = useStoreNames();
  return (storeIds) =>
    storeIds.length > MOST_STORES_NAMED ? t('storeCount', { count: storeIds.length }) : storeNames(storeIds);
}

/** An entry of the access log in words: what happened, the role and stores it concerned, and who did it when. */
export function useLogWording(
  mostStores?: number,
): (entry: AccessLogEntry) => { title: string; changes: string[]; signature: string } {
  const { t } = useTranslation('members');
  const [roleName, storeNames, format] = [useRoleName(), useStoreNames(mostStores), useFormat()];
  const storeIds = (useStores().data ?? []).map(({ id }) => id);
  const held = (grant: Grant) => `${roleName(grant.role)} · ${storeNames(grant.storeIds)}`;

  function changesBetween(before: Grant, after: Grant): string[] {
    const { gained, lost } = compareStores(before, after, storeIds);
    const differences = [
      before.role !== after.role && t('roleChange', { before: roleName(before.role), after: roleName(after.role) }),
      gained.length > 0 && t('storesGained', { stores: storeNames(after.storeIds.length > 0 ? gained : []) }),
      lost.length > 0 && t('storesLost', { stores: storeNames(lost) }),
    ].filter((line) => line !== false);
    return differences.length > 0 ? differences : [held(after)];
  }

  return ({ action, at, actorName, before, after }) => ({
    title: t(`actions.${action}`),
    changes: before && after ? changesBetween(before, after) : [before, after].filter((grant) => !!grant).map(held),
    signature: `${format.person(actorName)} · ${format.dateTime(at)}`,
  });
}
