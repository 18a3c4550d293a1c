import { Refusal, type Shift, type ShiftRefusal } from '@backoffice/core';
import { sql, type Expression } from 'kysely';
import type { MemberContext } from '../../http/context';
import { hasStoreAt, isVisibleMember } from '../members/placement';

/** What `whyCannotWork` needs from a row of `memberships`. */
export const standingAt = (storeId: string, start: string | Expression<string>) =>
  ['status', 'erasesAt', sql<boolean>`${hasStoreAt([storeId], start)}`.as('hasStore')] as const;

export function whyCannotWork(
  { status, hasStore, erasesAt }: { status: string; hasStore: boolean; erasesAt: string | null },
  end: string,
): ShiftRefusal | undefined {
  if (status !== 'active') return 'shift_member_inactive';
  if (!hasStore) return 'shift_outside_stores';
  return erasesAt && end > erasesAt ? 'shift_after_erasure' : undefined;
}

export async function checkMayWork(
  context: MemberContext,
  { memberId, storeId, start, end }: Pick<Shift, 'memberId' | 'storeId' | 'start' | 'end'>,
): Promise<void> {
  const about = { field: 'memberId' };
  const member = await context.db
    .selectFrom('memberships')
    .select(standingAt(storeId, start))
    .select(({ parens }) => parens(isVisibleMember(context)).as('visible'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', about));
  const refusal = member.visible ? whyCannotWork(member, end) : 'store_forbidden';
  if (refusal) throw new Refusal(refusal, about);
}
