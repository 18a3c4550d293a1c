import { builtInRoleNames, fold, heldRoleOf, Refusal, routes, type NamedRole, type Permission } from '@backoffice/core';
import { isDeepStrictEqual } from 'node:util';
import { refuseOn } from '../../db/errors';
import { fetchPage } from '../../db/paging';
import { requireQuota } from '../../db/quotas';
import { hasChanges, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { changeBy, logAccess } from './access-log';
import { followLossOfRights } from './changes';
import { assignmentRows } from './listing';

const roles = ({ db, brand }: MemberContext) =>
  db.selectFrom('roles').selectAll().$narrowType<{ permissions: Permission[] }>().where('brandId', '=', brand.id);

const readRole = (context: MemberContext, id: string): Promise<NamedRole> =>
  roles(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const nameTaken = () => new Refusal('role_name_taken', { field: 'name' });
const refuseTakenName = refuseOn('roles_name_key', nameTaken);
const builtInNameKeys = Object.values(builtInRoleNames).flatMap((wording) => Object.values(wording).map(fold));

/** A named role called Owner or Manager would pass for the built-in one. */
function freeNameKey(name: string): string {
  if (builtInNameKeys.includes(fold(name))) throw nameTaken();
  return fold(name);
}

const asLogged = (role: NamedRole) => ({
  ...heldRoleOf(role),
  storeIds: [],
  definition: { permissions: role.permissions, managersMayInvite: role.managersMayInvite },
});

export const roleHandlers = [
  handle(routes.listRoles, (context, page) => fetchPage(roles(context), page, { by: { nameKey: 'text' } })),

  handle(routes.getRole, (context, { id }) => readRole(context, id)),

  handle(routes.createRole, {
    async run(context, fields) {
      await requireQuota(context.db, 'roles', fields.brandId);
      const { id } = await context.db
        .insertInto('roles')
        .values({ ...fields, nameKey: freeNameKey(fields.name) })
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(refuseTakenName);
      const role = await readRole(context, id);
      await logAccess(changeBy(context), 'role_created', null, null, asLogged(role));
      return role;
    },
    replay: readRole,
  }),

  handle(routes.updateRole, async (context, { id, ...changes }) => {
    const before = await readRole(context, id);
    if (hasChanges(changes))
      await context.db
        .updateTable('roles')
        .set({ ...changes, nameKey: freeNameKey(changes.name ?? before.name) })
        .where('id', '=', id)
        .execute()
        .catch(refuseTakenName);
    const after = await readRole(context, id);
    if (isDeepStrictEqual(before, after)) return after;
    const change = changeBy(context);
    await logAccess(change, 'role_changed', null, asLogged(before), asLogged(after));
    await followLossOfRights(change);
    return after;
  }),

  handle(routes.deleteRole, async (context, { id }) => {
    const { db } = context;
    const role = await readRole(context, id);
    const holders = db.selectFrom('memberships').select('id').where('roleId', '=', id).where('status', '!=', 'removed');
    const assigned = assignmentRows(context).where('roleId', '=', id);
    if ((await holders.limit(1).executeTakeFirst()) ?? (await assigned.limit(1).executeTakeFirst()))
      throw new Refusal('role_in_use');
    // What still names it has ended, and grants nothing.
    await db.updateTable('memberships').set({ roleId: null }).where('roleId', '=', id).execute();
    await db.deleteFrom('assignments').where('brandId', '=', role.brandId).where('roleId', '=', id).execute();
    await db.deleteFrom('roles').where('id', '=', id).execute();
    await logAccess(changeBy(context), 'role_deleted', null, asLogged(role), null);
  }),
];
