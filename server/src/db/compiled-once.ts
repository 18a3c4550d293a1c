import { CompiledQuery, type Compilable } from 'kysely';
import type { Db } from './query-builder';

class Slot {
  constructor(readonly name: string | symbol) {}
}
const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Builds a query's SQL on its first use only, for one that every phone polls. `build` gets stand-ins for the values, so
 * it may pass them as parameters but never look at them, and must close over nothing of a request.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: Db, values: Values): Promise<Row[]> => {
    compiled ??= build(db, slots as Values).compile();
    const filled = compiled.parameters.map((given): unknown =>
      given instanceof Slot ? Reflect.get(values, given.name) : given,
    );
    return (await db.executeQuery<Row>(CompiledQuery.raw(compiled.sql, filled))).rows;
  };
}
