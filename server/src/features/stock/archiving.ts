import { Refusal } from '@backoffice/core';
import { sql } from 'kysely';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { firstFew, MOST_NAMED, refuseIfAnyPurchase, unfinishedPurchases } from '../purchasing/unfinished';

async function checkUnneeded(context: MemberContext, id: string): Promise<void> {
  const { db, brand } = context;
  const level = db.selectFrom('stockItems').select('itemId').where('id', '=', id);
  const { itemId } = await level.executeTakeFirstOrThrow(notFound);
  // These wait for a product, and for a purchase line, that is being written.
  await db.selectFrom('items').select('id').where('id', '=', itemId).forUpdate().execute();
  await level.forUpdate().execute();
  const { rows: onSale } = await sql<{ name: string }>`
    select name from products
    where active and id = any (array(
      select id from products where brand_id = ${brand.id} and item_id = ${itemId}
      union all select product_id from recipe_lines where item_id = ${itemId}
      union all select product_id from addon_groups where id in (select group_id from addon_options where item_id = ${itemId})))
    order by name_key limit ${MOST_NAMED + 1}`.execute(db);
  const products = firstFew(onSale.map(({ name }) => name));
  if (products) throw new Refusal('item_on_sale', { field: 'archived', details: { products } });
  await refuseIfAnyPurchase(
    unfinishedPurchases(context).where(sql<boolean>`exists (
      select from purchase_lines
      where purchase_order_id = purchase_orders.id and stock_item_id = ${id} and qty_received < qty_ordered offset 0)`),
  );
}

export async function setArchived(context: MemberContext, id: string, archived: boolean): Promise<void> {
  if (archived) await checkUnneeded(context, id);
  await context.db.updateTable('stockItems').set({ archived }).where('id', '=', id).execute();
}
