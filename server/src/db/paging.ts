import { field, Refusal, type Page } from '@backoffice/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { hiddenFromPlanner } from './filters';

const keyTypes = {
  text: z.string().refine(field.isStorable),
  uuid: field.id,
  bigint: z.int(),
  timestamptz: field.instant,
};

export interface Ordering {
  /** Columns and their SQL types. Together they are unique, and an index has them in this order. */
  by: Record<string, keyof typeof keyTypes>;
  descending?: boolean;
  /** Has a query that needs no help from its limit planned once, and not for every page. */
  hidesLimit?: boolean;
}

export const encodeCursor = (keys: unknown[]): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor(cursor: string, types: (keyof typeof keyTypes)[]): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .length(types.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return types.map((type, index) => keyTypes[type].parse(values[index]));
  } catch {
    throw new Refusal('invalid_cursor', { field: 'cursor' });
  }
}

/** Narrows a query to one page and a row more. A list that merges several subqueries applies it to each. */
export function limitToPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { limit, cursor }: { limit: number; cursor?: string },
  { by, descending, hidesLimit }: Ordering,
): SelectQueryBuilder<Tables, From, Row> {
  const columns = Object.keys(by).map((column) => sql.ref(column));
  const types = Object.values(by);
  let page = query.limit(hidesLimit ? hiddenFromPlanner(limit + 1, 'integer') : limit + 1);
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  if (cursor !== undefined) {
    const values = decodeCursor(cursor, types);
    const after = types.map((type, index) => sql`${values[index]}::${sql.raw(type)}`);
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(after)})`);
  }
  return page;
}

/** One page by keyset, so that a late page costs the same as the first. */
export async function fetchPage<Tables, From extends keyof Tables, Row extends object>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { limit, cursor }: { limit: number; cursor?: string },
  ordering: Ordering,
): Promise<Page<Row>> {
  const columns = Object.keys(ordering.by).map((column) => sql.ref(column));
  const page = limitToPage(query, { limit, cursor }, ordering);
  const rows = (await page.select(columns.map((column, index) => column.as(`key${index}`))).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const keys = last && columns.map((_, index): unknown => Reflect.get(last, `key${index}`));
  return {
    items: rows.slice(0, limit),
    nextCursor: keys ? encodeCursor(keys) : null,
  };
}
