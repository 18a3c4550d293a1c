import { hasEnded, isOwner, Refusal, routes } from '@backoffice/core';
import { fetchPage } from '../../db/paging';
import { requireQuota } from '../../db/quotas';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { changeBy, logAccess } from './access-log';
import { endAssignments, followLossOfRights } from './changes';
import { assignmentRows } from './listing';
import { checkGrant, loadActiveMember } from './rows';

const readAssignment = (context: MemberContext, id: string) =>
  assignmentRows(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const assignmentHandlers = [
  handle(routes.listAssignments, async (context, { brandId, memberId, ...page }) => {
    await checkIds(context, 'memberships', { memberId });
    const found = assignmentRows(context).where('brandId', '=', brandId);
    return fetchPage(memberId ? found.where('memberId', '=', memberId) : found, page, { by: { seq: 'bigint' } });
  }),

  handle(routes.createAssignment, {
    async run(context, { memberId, startsAt, endsAt, ...wanted }) {
      if (hasEnded({ endsAt }, context.now)) throw new Refusal('cover_already_over', { field: 'endsAt' });
      const { role, roleId, storeIds } = await checkGrant(context, wanted);
      const member = await loadActiveMember(context, memberId);
      if (member.awaitsDeletion) throw new Refusal('member_departing');
      if (isOwner(member)) throw new Refusal('owner_has_everything');
      await requireQuota(context.db, 'assignments', memberId, 1, context.now);

      const { id } = await context.db
        .insertInto('assignments')
        .values({ brandId: context.brand.id, memberId, role, roleId, storeIds, startsAt, endsAt })
        .returning('id')
        .executeTakeFirstOrThrow();
      const assignment = await readAssignment(context, id);
      await logAccess(changeBy(context), 'assigned', memberId, null, assignment);
      return assignment;
    },
    replay: readAssignment,
  }),

  handle(routes.deleteAssignment, async (context, { id }) => {
    const { memberId } = await context.db
      .selectFrom('assignments')
      .select('memberId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    const change = changeBy(context);
    await endAssignments(change, { memberId, id });
    await followLossOfRights(change);
  }),
];
