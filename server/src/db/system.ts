import { sql } from 'kysely';
import type { Database } from './database';
import type { Db } from './query-builder';
import { transact, transactWithoutDeadline, withoutTransaction } from './transaction';

/** A transaction that sees every row. The linter lists the files that may use it. */
export const asSystem = <Result>(database: Database, work: (db: Db) => Promise<Result>): Promise<Result> =>
  transact(database, 'begin', ({ db }) => work(db));

/** Like `asSystem`, for jobs and commands, which no request waits for. */
export const asSystemJob = <Result>(database: Database, work: (db: Db) => Promise<Result>): Promise<Result> =>
  transactWithoutDeadline(database, 'begin', ({ db }) => work(db));

/** Like `asSystem`, for reads that need no transaction. */
export const readAsSystem = <Result>(database: Database, work: (db: Db) => Promise<Result>): Promise<Result> =>
  withoutTransaction(database, ({ db }) => work(db));

/** Waits out the brands' writes, in an order that cannot deadlock. Read memberships only afterwards. */
export async function lockBrands(db: Db, brandIds: string[]): Promise<void> {
  for (const brandId of [...new Set(brandIds)].sort())
    await sql`select app.lock_brand(${brandId}, 'exclusive')`.execute(db);
}
