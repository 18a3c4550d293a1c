import { sql } from 'kysely';
import type { MemberContext } from '../../../http/context';
import { keysOf } from '../../customers/rows';
import { saveInBatches } from '../batches';
import type { CustomerStep } from './plan';

function rowOf({ id, name, before, after }: CustomerStep) {
  const contact = { name, phone: after.phone ?? before?.phone, email: after.email ?? before?.email };
  const { notes = before?.notes, points = 0, marketingConsent = false } = after;
  return { id, ...contact, ...keysOf(contact), notes, points, marketingConsent };
}

/** A new customer's points are also kept as an adjustment, which says who brought them in. */
export async function saveCustomers({ db, brand, memberId, now }: MemberContext, steps: CustomerStep[]): Promise<void> {
  await saveInBatches(db, steps, async (batch) => {
    await sql`
      with given as (
        select * from jsonb_to_recordset(${JSON.stringify(batch.map(rowOf))}) as (id uuid, name text, "nameKey" text,
          phone text, "phoneTail" text, email text, "searchKey" text, notes text, "marketingConsent" boolean, points bigint)
      ), saved as (
        insert into customers (brand_id, id, name, name_key, phone, phone_tail, email, search_key, notes,
          marketing_consent, points)
        select ${brand.id}::uuid, * from given
        on conflict (id) do update set name = excluded.name, name_key = excluded.name_key, phone = excluded.phone,
          phone_tail = excluded.phone_tail, email = excluded.email, search_key = excluded.search_key, notes = excluded.notes
      )
      insert into point_adjustments (brand_id, customer_id, delta, member_id, at)
      select ${brand.id}::uuid, id, points, ${memberId}::uuid, ${now}::timestamptz from given where points > 0`.execute(
      db,
    );
  });
}
