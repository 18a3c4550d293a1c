import { Refusal, type Permission } from '@backoffice/core';
import type { MemberContext } from '../../http/context';
import { checkIds, requireRight } from '../../http/guard';

/** A product has no store, so the guard has not checked one that a write to it names. */
export async function checkNamedStore(
  context: MemberContext,
  { storeId, field, right }: { storeId: string; field: string; right: Permission },
): Promise<void> {
  await checkIds(context, 'stores', { [field]: storeId });
  requireRight(context, right, storeId);
  const store = await context.db.selectFrom('stores').select('archived').where('id', '=', storeId).executeTakeFirst();
  if (store?.archived) throw new Refusal('store_shut', { field });
}
