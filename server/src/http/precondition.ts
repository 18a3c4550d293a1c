import { isDeepStrictEqual } from 'node:util';
import { Refusal, type RecordKind } from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from './context';

/** Reads a record as its own GET would answer the caller. */
export type RecordReader = (context: MemberContext, id: string) => Promise<unknown>;

/**
 * Locks a record, and refuses if a field is no longer as the caller saw it. A field that someone else has already set
 * to what this write would set is no conflict.
 */
export async function checkExpected(
  context: MemberContext,
  record: { kind: RecordKind; id: string; read: RecordReader },
  expected: Record<string, unknown>,
  written: object,
): Promise<void> {
  await sql`select from ${sql.table(record.kind)} where id = ${record.id} for no key update`.execute(context.db);
  // As JSON, so that a field that the caller may not see is as unknown as one that does not exist.
  const current = JSON.parse(JSON.stringify(await record.read(context, record.id))) as Record<string, unknown>;
  const fields = Object.keys(expected);
  const unknown = fields.find((field) => !Object.hasOwn(current, field));
  if (unknown !== undefined) throw new Refusal('invalid_input', { field: `expected.${unknown}` });
  const changed = fields.filter(
    (field) =>
      ![expected[field], Reflect.get(written, field)].some((value) => isDeepStrictEqual(current[field], value)),
  );
  if (changed.length > 0) throw new Refusal('changed_meanwhile', { field: changed, current });
}
