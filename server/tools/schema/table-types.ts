import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as CodegenDialect } from 'kysely-codegen';
import type pg from 'pg';

interface ColumnCheck {
  column: string;
  isNullable: boolean;
  hasDefault: boolean;
  rule: string;
}

const COLUMN_CHECKS = `
  select relname || '.' || attname as "column", not attnotnull as "isNullable", atthasdef as "hasDefault",
    pg_get_constraintdef(k.oid, true) as rule
  from pg_constraint k
  join pg_class c on c.oid = conrelid and relnamespace = 'public'::regnamespace
  join pg_attribute on attrelid = conrelid and conkey = array[attnum] and atttypid = 'text'::regtype
  where contype = 'c' order by conname`;

// How PostgreSQL writes `check (column in ('a', 'b'))` back, and the same with one value.
const LIST_OF_VALUES = /^CHECK \(\S+ = (ANY \(ARRAY\[.+\]\)|'[^']*'::text)\)/;

/** Choices are text in the database, since under row-level security an enum's comparison cannot use an index. */
async function textUnions(pool: pg.Pool): Promise<Record<string, string>> {
  const { rows } = await pool.query<ColumnCheck>(COLUMN_CHECKS);
  const unions: Record<string, string> = {};
  for (const { column, isNullable, hasDefault, rule } of rows) {
    const values = LIST_OF_VALUES.exec(rule)?.[0].match(/'[^']*'/g);
    if (!values) continue;
    const union = [...values, ...(isNullable ? ['null'] : [])].join(' | ');
    unions[column] = hasDefault ? `Generated<${union}>` : union;
  }
  return unions;
}

/** The TypeScript types of the tables, for Kysely. */
export const tableTypes = async (pool: pg.Pool): Promise<string> =>
  generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new CodegenDialect(),
    camelCase: true,
    outFile: null,
    includePattern: 'public.*',
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
    overrides: { columns: await textUnions(pool) },
  });
