import type { Voided } from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';

/** A time column as replies give it, for use inside JSON. */
export const isoTimeOf = (column: string) =>
  sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The name of the person or till in a column. */
export const memberNameOf = (column: string) =>
  sql<string | null>`(select name from memberships where memberships.id = ${sql.ref(column)})`;

/** The columns that void a payment or a cash entry. */
export const voidMark = ({ now, memberId }: MemberContext, reason: string) => ({
  voidedAt: now,
  voidedBy: memberId,
  voidReason: reason,
});

export const voidOfRow = sql<Voided>`case when voided_at is not null then json_build_object(
  'at', ${isoTimeOf('voided_at')}, 'userName', ${memberNameOf('voided_by')}, 'reason', void_reason) end`;
