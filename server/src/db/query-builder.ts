import {
  CamelCasePlugin,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type pg from 'pg';
import type { DB } from './tables';

/** Queries inside one open transaction. */
export type Db = Kysely<DB>;

const MOST_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

// Planning under row-level security costs more than running, so each connection keeps its plans.
function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MOST_PREPARED_STATEMENTS)
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

const plugins = [new CamelCasePlugin()];
const adapter = new PostgresAdapter();
const compiler = new PostgresQueryCompiler();
const done = () => Promise.resolve();
const unsupported = () => {
  throw new Error('A request has exactly one transaction and no streams');
};

export function queryBuilderOn(client: pg.PoolClient, isOpen: () => boolean): Db {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      // After its transaction the connection is someone else's, with their scope.
      if (!isOpen()) throw new Error('This transaction has ended');
      const result = await client.query({ name: statementName(sql), text: sql, values: [...parameters] });
      return { rows: result.rows as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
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
    plugins,
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => driver,
      createQueryCompiler: () => compiler,
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}
