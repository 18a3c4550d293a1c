import type { Voided } from '@backoffice/core';
import { sql } from 'kysely';
import { isoTimeOf } from '../../db/json-pages';
import type { MemberContext } from '../../http/context';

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
