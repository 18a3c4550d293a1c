import {
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type pg from 'pg';
import { LIFT_STATEMENT_TIMEOUT, timed } from './deadline';
import { camelCaseRows, SnakeCaseCompiler } from './names';
import type { DB } from './tables';

/** Queries inside one open transaction. */
export type Db = Kysely<DB>;

/** Lets the rest of a request's statements take any time. Only for one that must go through a whole history. */
export const liftDeadline = (db: Db): Promise<unknown> => db.executeQuery(CompiledQuery.raw(LIFT_STATEMENT_TIMEOUT));

const MOST_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

// Planning under row-level security costs more than running, so each connection keeps its plans.
function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MOST_PREPARED_STATEMENTS)
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

const adapter = new PostgresAdapter();
const compiler = new SnakeCaseCompiler();
const done = () => Promise.resolve();
const unsupported = () => {
  throw new Error('A request has exactly one transaction and no streams');
};

export function queryBuilderOn(client: pg.PoolClient, isOpen: () => boolean, timeoutMs: number | undefined): Db {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      // After its transaction the connection is someone else's, with their scope.
      if (!isOpen()) throw new Error('This transaction has ended');
      if (sql === LIFT_STATEMENT_TIMEOUT) timeoutMs = undefined;
      const result = await client.query({
        ...timed(sql, timeoutMs),
        name: statementName(sql),
        values: [...parameters],
        rowMode: 'array',
      });
      return { rows: camelCaseRows(result) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
    },
    streamQuery: unsupported,
  };
  const driver: Driver = {
    acquireConnection: () => Promise.resolve(connection),
    init: done,
    releaseConnection: done,
    destroy: done,
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
  };
  return new Kysely<DB>({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => driver,
      createQueryCompiler: () => compiler,
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}
