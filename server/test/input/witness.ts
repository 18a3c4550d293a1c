/** Puts a trigger on every table. Returns a function that names the tables with a committed change since its last call. */
export async function watchTables({ query }) {
  await query(`
    create schema witness;
    create unlogged table witness.changes (name text);
    create function witness.note() returns trigger language plpgsql security definer
      as 'begin insert into witness.changes values (tg_table_name); return null; end'`);
  for (const { name } of await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'app')`,
  ))
    await query(
      `create trigger witness after insert or update or delete on ${name} for each row execute function witness.note()`,
    );
  return async () => [...new Set((await query('delete from witness.changes returning name')).map(({ name }) => name))];
}
