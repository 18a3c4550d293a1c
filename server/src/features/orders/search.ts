import { customerSearchWords } from '@backoffice/core';
import { sql, type Expression } from 'kysely';
import { containing, hiddenFromPlanner } from '../../db/filters';
import type { MemberContext } from '../../http/context';

const MOST_LOOKED_UP = 500;
const RECENT_ORDERS = 64;
const COMMON_FROM = 8;

export interface OrderSearch {
  matches: Expression<boolean>;
  /** Includes every match. It is left out when they are so many that the newest orders soon fill a page. */
  candidateIds?: string[];
}

const hasTrigram = (text: string) => /[\p{L}\d]{3}/u.test(text);

/** A part of a reference needs three characters for the index to find it. A shorter one must be the whole. */
function referencePattern(text: string): string | null {
  if (hasTrigram(text)) return containing(text);
  return /[\p{L}\d]/u.test(text) ? containing(text).slice(1, -1) : null;
}

/** What a search may mean. "#12" is only a number, and "12" is too short to be a part of a phone number. */
function meaningsOf(text: string) {
  const [, hash, digits] = /^(#?) ?(\d{1,9})$/.exec(text) ?? [];
  const isNoCustomer = digits !== undefined && (hash || digits.length < 6);
  return {
    number: digits === undefined ? null : Number(digits),
    reference: hash ? null : referencePattern(text),
    words: isNoCustomer ? [] : [...new Set(customerSearchWords(text))],
  };
}

/** Finds orders by number, terminal reference or customer. Phones and emails count only for those who may see them. */
export async function searchOrders({ db, access, storeIds }: MemberContext, text: string): Promise<OrderSearch> {
  const { number, reference, words } = meaningsOf(text);
  const [patterns, stores] = [words.map(containing), hiddenFromPlanner(storeIds, 'uuid[]')];
  const searched = access.can('customers.read')
    ? sql`search_key`
    : sql`regexp_replace(name_key, '[[:punct:]]', '', 'g')`;
  const isWanted = sql`${words.length > 0} and ${searched} like all(${patterns})`;
  const most = sql.lit(MOST_LOOKED_UP);

  // The trigram index reads every match before it gives one, so it is not asked for what the recent orders often have.
  const { rows } = await sql<{ ids: string[] }>`
    with found as materialized (
      select id from app.search_customers(${patterns}, ${words.filter(hasTrigram).map(containing)},
        '', '00000000-0000-0000-0000-000000000000', ${most})
      where ${words.length > 0}
    ), recent as (
      select external_payment_ref from unnest(${stores}) as store, lateral (
        select external_payment_ref from orders where store_id = store and channel = 'in_store'
        order by created_at desc limit ${sql.lit(RECENT_ORDERS)}) as newest
      limit ${sql.lit(RECENT_ORDERS)}
    )
    select array(
      select id from orders where store_id = any(${stores}) and number = ${hiddenFromPlanner(number, 'integer')}
      union all
      select id from app.orders_with_reference(${reference}, ${stores}, ${most}) as id where ${reference !== null}
      union all
      select theirs.id from found, lateral (
        select id from orders where customer_id = found.id and store_id = any(${stores}) offset 0) as theirs
      limit ${most}
    )::text[] as ids
    where (select count(*) from found) < ${most}
      and (select count(*) from recent where external_payment_ref ilike ${reference}) < ${sql.lit(COMMON_FROM)}`.execute(
    db,
  );
  const few = rows.find(({ ids }) => ids.length < MOST_LOOKED_UP);

  return {
    candidateIds: few?.ids,
    matches: sql`(number = ${number} or external_payment_ref ilike ${reference}
      or (select ${isWanted} from customers where customers.id = customer_id))`,
  };
}
