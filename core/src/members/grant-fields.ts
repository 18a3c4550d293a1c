import { z } from 'zod';
import { builtInRoles } from '../access/roles';
import { knownPassword } from '../accounts/contract';
import { id } from '../contract/fields';
import { limits } from '../contract/limits';
import { problem } from '../contract/problems';

export const builtInRole = z.enum(builtInRoles);
export const storeIdList = z
  .array(id)
  .max(limits.storesOfMember)
  .overwrite((ids) => [...new Set(ids)].sort());
export const confirmingPassword = knownPassword.optional();

/** How a reply names a role and its stores. */
export const shownGrant = z.object({
  role: builtInRole,
  roleId: z.string().nullable(),
  roleName: z.string().nullable(),
  storeIds: z.array(z.string()),
});

/** A built-in or a named role. An owner lists no stores, and anyone else at least one. */
export const roleAndStores = z
  .strictObject({ role: builtInRole.optional(), roleId: id.nullish(), storeIds: storeIdList.default([]) })
  .refine(
    // A named role reads as staff, so that label may come back with it.
    ({ role, roleId }) => (roleId ? (role ?? 'staff') === 'staff' : role !== undefined),
    problem({ en: 'Give either role or roleId', es: 'Indica role o roleId, solo uno' }, 'role'),
  )
  .refine(
    (grant) => grant.role === 'owner' || grant.storeIds.length > 0,
    problem({ en: 'Choose at least one store', es: 'Elige al menos una tienda' }, 'storeIds'),
  )
  .refine(
    (grant) => grant.role !== 'owner' || grant.storeIds.length === 0,
    problem(
      {
        en: 'An owner has every store, so list none',
        es: 'Un propietario tiene todas las tiendas: no indiques ninguna',
      },
      'storeIds',
    ),
  );
export type RoleAndStores = z.output<typeof roleAndStores>;

export const grantFields = roleAndStores.safeExtend({ password: confirmingPassword });
