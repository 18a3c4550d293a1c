import type { Access } from './grants';
import { permissions, permissionTable, type Permission } from './permissions';

/** What one holder has and another lacks. */
export interface AccessDifference {
  /** Rights that the other holds nowhere. */
  rights: Permission[];
  /** Rights that both hold, each with the stores in which only this one does. */
  rightsInStores: { right: Permission; storeIds: string[] }[];
  /** Stores that the other does not have at all. */
  storeIds: string[];
  /** Stores that are yet to be opened. */
  futureStores: boolean;
}

function beyond(holder: Access, other: Access, brandStoreIds: string[]): AccessDifference {
  const futureStores = holder.hasEveryStore && !other.hasEveryStore;
  const furtherStores = (right: Permission) => {
    const shared = new Set(other.storesWith(right, brandStoreIds));
    return holder.storesWith(right, brandStoreIds).filter((id) => !shared.has(id));
  };
  const held = permissions.filter((right) => holder.can(right) && permissionTable[right].heldBy !== 'everyMember');
  return {
    rights: held.filter((right) => !other.can(right)),
    rightsInStores: held
      .filter((right) => other.can(right) && !permissionTable[right].brandWide)
      .map((right) => ({ right, storeIds: furtherStores(right) }))
      .filter(({ storeIds }) => futureStores || storeIds.length > 0),
    storeIds: furtherStores('brand.read'),
    futureStores,
  };
}

/** What a change gives and takes. */
export const compareAccess = (before: Access, after: Access, brandStoreIds: string[]) => ({
  gained: beyond(after, before, brandStoreIds),
  lost: beyond(before, after, brandStoreIds),
});
