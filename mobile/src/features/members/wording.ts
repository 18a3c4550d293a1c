import { addDays, hasStore, inZone, languageOf, roleLabel, type Assignment } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoresWithShut } from '@/hooks/use-stores';
import { hasStarted } from './members';

const MOST_STORES_NAMED = 3;

export function useRoleName(): (held: Parameters<typeof roleLabel>[0]) => string {
  const language = languageOf(useTranslation().i18n.language);
  return (held) => roleLabel(held, language);
}

/** The person's own roles in the store on screen. */
export function useRolesHere(): string {
  const { access, storeId } = useScope();
  const names = access.grants.filter((grant) => !storeId || hasStore(grant, storeId)).map(useRoleName());
  return [...new Set(names)].join(' + ');
}

export function useStoreNames(most = MOST_STORES_NAMED, separator = ', '): (storeIds: string[]) => string {
  const { t } = useTranslation('members');
  const { data: stores = [] } = useStoresWithShut();
  return (storeIds) => {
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

const WEEKDAY_WITHIN_DAYS = 6;

/** Such as "Manager in Airport until Friday". */
export function useCoverText(): (cover: Assignment) => string {
  const { t } = useTranslation('members');
  const { timezone } = useScope();
  const [roleName, storeSummary, format] = [useRoleName(), useStoreSummary(), useFormat()];
  function when(instant: string, isEnd: boolean): string {
    const moment = inZone(instant, timezone);
    const isMidnight = moment.equals(moment.startOf('day'));
    // Cover that ends at midnight lasts through the day before.
    const day = addDays(moment.toISODate(), isEnd && isMidnight ? -1 : 0);
    const name =
      day <= addDays(format.today(), WEEKDAY_WITHIN_DAYS)
        ? format.moment(day, { weekday: 'long' })
        : format.dated(day, { month: 'short', day: 'numeric' });
    return isMidnight ? name : `${name}, ${format.time(instant)}`;
  }
  return (cover) =>
    [
      t('roleIn', { role: roleName(cover), stores: storeSummary(cover.storeIds) }),
      cover.startsAt && !hasStarted(cover) && t('from', { when: when(cover.startsAt, false) }),
      cover.endsAt && t('until', { when: when(cover.endsAt, true) }),
    ]
      .filter(Boolean)
      .join(' ');
}
