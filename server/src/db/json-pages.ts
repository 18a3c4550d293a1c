import type { Page } from '@backoffice/core';
import { sql, type Expression } from 'kysely';
import { snakeCaseIdentifier } from './names';
import { encodeCursor, type Ordering } from './paging';
import type { Db } from './query-builder';

const isoTime = (column: string) => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A time column as replies give it, for use inside JSON. */
export const isoTimeOf = (column: string) => sql.raw<string>(isoTime(column));

/**
 * For the busiest lists: Node parses one JSON text in much less time than a page of rows. The reader takes a query that
 * gives a page and a row more, in order.
 */
export function jsonPageReader<Row extends object>(fields: readonly (keyof Row & string)[], { by }: Ordering) {
  const keys = Object.keys(by);
  const columnOf = (field: string) => {
    const column = snakeCaseIdentifier(field);
    return `${by[field] === 'timestamptz' ? isoTime(column) : column} as "${field}"`;
  };
  const columns = sql.raw([...new Set([...fields, ...keys])].map(columnOf).join());
  return async (db: Db, found: Expression<unknown>, limit: number): Promise<Page<Row>> => {
    const { rows } = await sql<{ json: string | null }>`
      select json_agg(page)::text as json from (select ${columns} from ${found} as found) as page`.execute(db);
    const items = JSON.parse(rows[0]?.json ?? '[]') as Row[];
    const last = items.length > limit ? items[limit - 1] : undefined;
    const nextCursor = last ? encodeCursor(keys.map((key): unknown => Reflect.get(last, key))) : null;
    return { items: items.slice(0, limit), nextCursor };
  };
}
