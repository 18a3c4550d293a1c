import { routes } from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { changeBy, logAccess } from './access-log';
import { concludeChange } from './changes';
import { checkGivenPassword, requirePassword } from './confirmation';
import { readMembership } from './listing';
import { loadActiveMember } from './rows';

const setSuspended = (suspended: boolean) => ({
  prepare: checkGivenPassword,
  async run(context: MemberContext, { id }: { id: string }, isConfirmed: boolean) {
    const member = await loadActiveMember(context, id);
    // Either way it changes who can act as an owner.
    requirePassword(isConfirmed, { before: null, after: member.role, ofSelf: false });
    if (member.suspended !== suspended) {
      const change = changeBy(context);
      await context.db.updateTable('memberships').set({ suspended }).where('id', '=', id).execute();
      await logAccess(change, suspended ? 'suspended' : 'resumed', id, member, member);
      await concludeChange(change);
    }
    return readMembership(context, id);
  },
  replay: readMembership,
});

export const suspensionHandlers = [
  handle(routes.suspendMembership, setSuspended(true)),
  handle(routes.resumeMembership, setSuspended(false)),

  handle(routes.signOutMember, async (context, { id }) => {
    const member = await loadActiveMember(context, id);
    await sql`select app.end_sign_ins_of(${id})`.execute(context.db);
    await logAccess(changeBy(context), 'signed_out', id, member, member);
  }),
];
