import type pg from 'pg';

/** Names are quoted as SQL needs them. */
export interface Table {
  name: string;
  /** Without the generated ones, which the database works out again. */
  columns: { name: string; type: string; sequence: string | null }[];
}

const TABLES = `
  select c.oid::regclass::text as name, json_agg(json_build_object(
    'name', quote_ident(attname),
    'type', format_type(atttypid, atttypmod),
    'sequence', pg_get_serial_sequence(c.oid::regclass::text, attname)) order by attnum) as columns
  from pg_class c
  join pg_namespace n on n.oid = relnamespace
  join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
  where nspname in ('public', 'app') and relkind = 'r' and relname <> 'migrations'
  group by c.oid order by 1`;

const FOREIGN_KEYS = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and conrelid = any ($1::text[]::regclass[]) order by oid`;

export const readTables = async (client: pg.ClientBase): Promise<Table[]> => (await client.query<Table>(TABLES)).rows;

/** The statements that drop each foreign key and add it again. */
export const readForeignKeys = async (client: pg.ClientBase, tables: Table[]) =>
  (await client.query<{ drop: string; add: string }>(FOREIGN_KEYS, [tables.map((table) => table.name)])).rows;
