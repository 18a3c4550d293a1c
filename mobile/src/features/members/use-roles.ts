import {
  builtInRoles,
  heldRoleOf,
  routes,
  storesToOffer,
  type Grant,
  type HeldRole,
  type Membership,
} from '@backoffice/core';
import { useAll } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { hasStarted } from './members';

export function useNamedRoles() {
  const { brandId, access } = useScope();
  return useAll(routes.listRoles, { brandId }, { enabled: access.can('members.read') });
}

/** How a form or a reply names a role. */
export type RoleChoice = Partial<Pick<HeldRole, 'role' | 'roleId' | 'roleName'>>;

export const keyOfRole = ({ role, roleId }: RoleChoice): string | undefined => roleId ?? role;

/** The brand's roles, the built-in ones first, and what a choice of one gives. */
export function useRoles() {
  const { access } = useScope();
  const { data: named = [] } = useNamedRoles();
  const roles = [...builtInRoles, ...named].map(heldRoleOf);
  const grantOf = ({ storeIds = [], ...choice }: RoleChoice & Partial<Pick<Grant, 'storeIds' | 'endsAt'>>): Grant => ({
    // A named role that has not been read yet shows no rights, never those of its label.
    ...(roles.find((role) => keyOfRole(role) === keyOfRole(choice)) ??
      heldRoleOf({ id: choice.roleId ?? '', name: choice.roleName ?? '', permissions: [], managersMayInvite: false })),
    storeIds,
    endsAt: choice.endsAt,
  });
  return {
    roles,
    grantOf,
    /** The grants that a member holds by assignment at this moment. */
    coverOf: ({ assignments }: Membership) => assignments.filter(hasStarted).map(grantOf),
    offerable: roles.filter(
      (role) => access.can('members.manage') || storesToOffer(access, role, access.listedStoreIds).length > 0,
    ),
  };
}
