import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';

export const shiftRows = ({ db }: Pick<MemberContext, 'db'>) =>
  db
    .selectFrom('shifts')
    .innerJoin('memberships', 'memberships.id', 'shifts.memberId')
    .select(['shifts.id', 'storeId', 'memberId', 'startsAt as start', 'endsAt as end', 'note'])
    .select(sql<string>`coalesce(memberships.name, '')`.as('memberName'));
