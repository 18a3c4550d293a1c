import type { Permission } from '@backoffice/core';
import { useScope } from './use-scope';

/** Whether the person may write to a record: they hold the right in its store, and that store is not shut. */
export function useMayChange(): (permission: Permission, record: { storeId: string }) => boolean {
  const { can, membership } = useScope();
  return (permission, { storeId }) => can(permission, storeId) && !membership.shutStoreIds.includes(storeId);
}
