import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';

interface About<Type, Kind> {
  kind: Kind;
  recordType: Type;
  recordId: string;
}
type InStore<Type, Kind> = About<Type, Kind> & { storeId: string };
type Noted<Type, Kind> = InStore<Type, Kind> & { note?: string | null };

interface Amount {
  amountMinor: number;
}
/** The amount that was voided, and the one that was meant, if any. */
type Voided = Amount & { newAmountMinor?: number };

/** docs/activity.md gives the meaning and sign of each figure. */
export type Deed =
  | (InStore<'order', 'refund' | 'cancellation' | 'discount'> & Amount)
  | (InStore<'order', 'backdated_sale'> & Amount & { datedAt: string })
  | (InStore<'order', 'void'> & Voided)
  | (Noted<'cash_entry', 'float' | 'pay_out'> & Amount)
  | (Noted<'cash_entry', 'void'> & Voided)
  | (Noted<'drawer_close', 'drawer_difference'> & Amount)
  | (Noted<'stock_item', 'waste' | 'correction' | 'count_difference'> & { qty: number; costMinor: number | null })
  | (Noted<'purchase_order', 'void'> & { costMinor: number })
  | (About<'product', 'price_change'> & Amount & { newAmountMinor: number; note?: string })
  | (About<'customer', 'point_adjustment'> & { qty: number });

type Doer = Pick<BrandContext, 'db' | 'brand' | 'memberId' | 'now'>;

/** The statement of `recordActivity`, which a hot path makes part of its own. */
export const insertActivity = ({ brand, memberId, now }: Doer, deeds: readonly Deed[]) => sql`
    insert into activity (brand_id, member_id, at, store_id, kind, record_type, record_id, amount_minor,
      new_amount_minor, cost_minor, qty, dated_at, note)
    select ${brand.id}::uuid, ${memberId}::uuid, ${now}::timestamptz, "storeId", kind, "recordType", "recordId",
      "amountMinor", "newAmountMinor", "costMinor", qty, "datedAt", coalesce(note, '')
    from jsonb_to_recordset(${JSON.stringify(deeds)}) as ("storeId" uuid, kind text, "recordType" text,
      "recordId" uuid, "amountMinor" bigint, "newAmountMinor" bigint, "costMinor" numeric, qty numeric,
      "datedAt" timestamptz, note text)`;

/** Notes what the caller has just done. The records need not be written yet. */
export async function recordActivity(context: Doer, deeds: readonly Deed[]): Promise<void> {
  if (deeds.length > 0) await insertActivity(context, deeds).execute(context.db);
}
