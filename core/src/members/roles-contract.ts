import { z } from 'zod';
import { permissions, permissionTable } from '../access/permissions';
import { resource } from '../contract/crud';
import { id, name } from '../contract/fields';
import { brandList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';

const namedRole = z.object({
  id: z.string(),
  brandId: z.string(),
  name: z.string(),
  /** As they were listed. A holder also has what these bring, and what every member has. */
  permissions: z.array(z.enum(permissions)),
  managersMayInvite: z.boolean(),
});
export type NamedRole = z.output<typeof namedRole>;

const roleFields = z.strictObject({
  name,
  permissions: z
    .array(z.enum(permissions))
    .max(200)
    .overwrite((listed) => [...new Set(listed)])
    .refine(
      (listed) => listed.every((right) => permissionTable[right].heldBy !== 'ownersOnly'),
      problem({
        en: 'A right that is for owners only cannot be put in a role',
        es: 'Un permiso exclusivo de los propietarios no puede ir en un rol',
      }),
    ),
  managersMayInvite: z.boolean().optional(),
});

const roles = resource({
  noun: 'named role',
  path: '/roles',
  record: 'roles',
  entity: namedRole,
  read: 'members.read',
  write: 'roles.manage',
});

export const roleRoutes = {
  listRoles: roles.list(brandList({})),
  getRole: roles.get,
  createRole: route({ ...roles.create(roleFields.extend({ brandId: id })), changesAccess: true }),
  updateRole: route({ ...roles.update(roleFields.partial()), changesAccess: true }),
  deleteRole: route({ ...roles.remove, changesAccess: true }),
};
