import {
  isOwner,
  languageOf,
  permissionTable,
  withBroughtRights,
  type AccessLogEntry,
  type LoggedGrant,
} from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { nameOf } from './members';
import { useRoleName, useStoreNames } from './wording';

const beyond = <Item>(these: Item[], those: Item[]) => these.filter((item) => !those.includes(item));
const rightsIn = (grant: LoggedGrant | null) => withBroughtRights(grant?.permissions ?? []);

/** An entry of the access log in words. It is read from the entry alone, so a store opened later does not change it. */
export function useLogWording(mostStores?: number) {
  const { t, i18n } = useTranslation(['members', 'common']);
  const [roleName, storeNames, format] = [useRoleName(), useStoreNames(mostStores), useFormat()];
  const storesOf = (grant: LoggedGrant) => (isOwner(grant) ? t('common:allStores') : storeNames(grant.storeIds));

  const held = (grant: LoggedGrant) =>
    [
      `${roleName(grant)} · ${storesOf(grant)}`,
      grant.startsAt && t('from', { when: format.dateTime(grant.startsAt) }),
      grant.endsAt && t('until', { when: format.dateTime(grant.endsAt) }),
    ]
      .filter(Boolean)
      .join(' ');

  function storeChanges(before: LoggedGrant, after: LoggedGrant) {
    if (isOwner(after)) return [!isOwner(before) && t('gained', { what: storesOf(after) })];
    if (isOwner(before)) return [t('keptOnly', { stores: storesOf(after) })];
    const [gained, lost] = [beyond(after.storeIds, before.storeIds), beyond(before.storeIds, after.storeIds)];
    return [
      gained.length > 0 && t('gained', { what: storeNames(gained) }),
      lost.length > 0 && t('lost', { what: storeNames(lost) }),
    ];
  }

  function rightChanges(before: LoggedGrant | null, after: LoggedGrant | null) {
    const line = (change: 'gained' | 'lost', holder: LoggedGrant | null, other: LoggedGrant | null) => {
      const words = beyond(rightsIn(holder), rightsIn(other)).map(
        (right) => permissionTable[right][languageOf(i18n.language)],
      );
      return words.length > 0 && t(change, { what: words.join('; ') });
    };
    const [was, is] = [before, after].map((role) => Boolean(role?.managersMayInvite));
    return [
      line('gained', after, before),
      line('lost', before, after),
      was !== is && t(is ? 'gained' : 'lost', { what: t('managersMayInvite') }),
    ];
  }

  function linesOf({ action, before, after, exported }: AccessLogEntry): (string | false | undefined)[] {
    const grant = after ?? before;
    if (exported) {
      const days = [exported.from, exported.to].flatMap((day) => (day ? format.date(day) : []));
      return [exported.storeId ? storeNames([exported.storeId]) : t('common:allStores'), days.join(' – ')];
    }
    if (!grant) return [];
    if (action.startsWith('till_'))
      return [storesOf(grant), grant.permissions?.includes('orders.refund') && t('tillMayRefund')];
    const [oldName, newName] = [roleName(before ?? grant), roleName(grant)];
    const renaming = oldName !== newName && t('roleChange', { before: oldName, after: newName });
    if (action.startsWith('role_')) return after ? [renaming, ...rightChanges(before, after)] : [];
    const differences = before && after ? [renaming, ...storeChanges(before, after)] : [];
    return differences.some(Boolean) ? differences : [held(grant)];
  }

  return (entry: AccessLogEntry) => ({
    title: t(`actions.${entry.action}`),
    subject: entry.exported
      ? t(`exportKinds.${entry.exported.kind}`, { defaultValue: entry.exported.kind })
      : format.person(nameOf(entry)) || (entry.after ?? entry.before)?.roleName,
    changes: linesOf(entry).flatMap((line) => line || []),
    signature: `${format.person(entry.actorName)} · ${format.dateTime(entry.at)}`,
  });
}
