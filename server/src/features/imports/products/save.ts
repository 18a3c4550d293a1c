import { fold } from '@backoffice/core';
import { sql } from 'kysely';
import { requireQuota } from '../../../db/quotas';
import type { MemberContext } from '../../../http/context';
import { recordActivity, type Deed } from '../../activity/record';
import { changeLevels } from '../../stock/levels';
import { saveInBatches } from '../batches';
import { changedFields } from '../plan';
import { startLevels } from '../stock/save';
import { findOrAddCategories } from './categories';
import type { TrackedStep } from './tracking';

function priceChangeOf({ id: recordId, before, after: { priceMinor } }: TrackedStep): Deed | [] {
  if (!before || before.priceMinor === priceMinor) return [];
  return {
    kind: 'price_change',
    recordType: 'product',
    recordId,
    amountMinor: before.priceMinor,
    newAmountMinor: priceMinor,
  };
}

/** Answers with the ids of the items that had no level here, by name. */
async function saveStock(context: MemberContext, storeId: string, steps: TrackedStep[]) {
  await changeLevels(
    context,
    steps.flatMap((step) => {
      const id = step.item?.levelId;
      return id && changedFields(step).includes('reorderLevel') ? { id, reorderLevel: step.after.reorderLevel } : [];
    }),
  );
  const levels = steps.flatMap(({ item, after }) =>
    after.stockItem && !item?.levelId ? { ...after, name: after.stockItem } : [],
  );
  return startLevels(context, storeId, levels);
}

export async function saveProducts(context: MemberContext, storeId: string, steps: TrackedStep[]): Promise<void> {
  const { db, brand } = context;
  await requireQuota(db, 'products', brand.id, steps.filter(({ before }) => !before).length);
  const categoryIdOf = await findOrAddCategories(
    context,
    steps.map(({ after }) => after.category),
  );
  await saveInBatches(db, steps, async (batch) => {
    const itemIds = await saveStock(context, storeId, batch);
    const rows = batch.map(({ id, item, before, after: { category, stockItem = '', ...after } }) => ({
      ...after,
      id,
      nameKey: fold(after.name),
      skuKey: after.sku && fold(after.sku),
      categoryId: category === before?.category ? before.categoryId : categoryIdOf(category),
      itemId: item?.id ?? itemIds.get(stockItem) ?? before?.itemId,
    }));
    await sql`
      insert into products (brand_id, id, category_id, name, name_key, price_minor, tax_rate_pct, sku, sku_key, barcode,
        online_visible, active, item_id)
      select ${brand.id}::uuid, * from jsonb_to_recordset(${JSON.stringify(rows)}) as (id uuid, "categoryId" uuid,
        name text, "nameKey" text, "priceMinor" bigint, "taxRatePct" numeric, sku text, "skuKey" text, barcode text,
        "onlineVisible" boolean, active boolean, "itemId" uuid)
      on conflict (id) do update set category_id = excluded.category_id, name = excluded.name,
        name_key = excluded.name_key, price_minor = excluded.price_minor, tax_rate_pct = excluded.tax_rate_pct,
        sku = excluded.sku, sku_key = excluded.sku_key, barcode = excluded.barcode,
        online_visible = excluded.online_visible, active = excluded.active, item_id = excluded.item_id`.execute(db);
    await recordActivity(context, batch.flatMap(priceChangeOf));
  });
}
