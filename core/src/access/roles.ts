import type { Language, Wording } from '../text/language';
import { permissions, rightsHeldBy, withBroughtRights, type Permission } from './permissions';

export const builtInRoles = ['owner', 'manager', 'staff'] as const;
export type BuiltInRole = (typeof builtInRoles)[number];

export const builtInRoleNames: Record<BuiltInRole, Wording> = {
  owner: { en: 'Owner', es: 'Propietario' },
  manager: { en: 'Manager', es: 'Gerente' },
  staff: { en: 'Staff', es: 'Personal' },
};

const builtInRights: Record<BuiltInRole, Permission[]> = {
  owner: permissions,
  manager: rightsHeldBy('everyMember', 'builtInRoles', 'managers'),
  staff: rightsHeldBy('everyMember', 'builtInRoles'),
};

/** The rights that an owner chooses among for a named role. */
export const grantableRights = rightsHeldBy('builtInRoles', 'managers', 'owners');

/** A role that an owner made. `permissions` are those listed, without what they bring. */
export interface RoleDefinition {
  id: string;
  name: string;
  permissions: Permission[];
  managersMayInvite: boolean;
}

/** A role of either kind, with all that it gives. A named role's `role` reads `staff`, as a label only. */
export interface HeldRole {
  role: BuiltInRole;
  roleId: string | null;
  roleName: string | null;
  permissions: Permission[];
  managersMayInvite: boolean;
}

export function heldRoleOf(source: BuiltInRole | RoleDefinition): HeldRole {
  if (typeof source === 'string') {
    const permissions = builtInRights[source];
    return { role: source, roleId: null, roleName: null, permissions, managersMayInvite: source === 'staff' };
  }
  return {
    role: 'staff',
    roleId: source.id,
    roleName: source.name,
    permissions: withBroughtRights([...source.permissions, ...rightsHeldBy('everyMember')]),
    managersMayInvite: source.managersMayInvite,
  };
}

/** The only role that anything is decided by. */
export const isOwner = (holder: { role: BuiltInRole } | null): boolean => holder?.role === 'owner';

export const roleLabel = (held: { role: BuiltInRole; roleName?: string | null }, language: Language): string =>
  held.roleName ?? builtInRoleNames[held.role][language];

export const tillRights = ({ mayRefund }: { mayRefund: boolean }): Permission[] =>
  withBroughtRights([
    'orders.discount',
    'orders.backdate',
    'customers.add',
    ...(mayRefund ? ['orders.refund' as const] : []),
  ]);

const grantableOf = (role: BuiltInRole) => builtInRights[role].filter((right) => grantableRights.includes(right));

/** What a new named role can start from. */
export const roleTemplates: { name: Wording; about: Wording; permissions: Permission[]; isBuiltIn?: true }[] = [
  {
    name: { en: 'Cashier', es: 'Cajero' },
    about: { en: 'Sells and takes payments. No refunds, no costs', es: 'Vende y cobra. Sin reembolsos ni costos' },
    permissions: ['orders.sell', 'stock.read', 'customers.add'],
  },
  {
    name: { en: 'Accountant', es: 'Contable' },
    about: { en: 'Reads and exports figures, and changes nothing', es: 'Lee y exporta cifras, y no cambia nada' },
    permissions: [
      'orders.read',
      'reports.read',
      'activity.read',
      'cash.read',
      'data.export',
      'catalog.read',
      'stock.read',
      'purchasing.read',
      'shifts.read',
    ],
  },
  {
    name: builtInRoleNames.manager,
    about: { en: 'A manager’s rights, to take some away', es: 'Los permisos de un gerente, para quitar algunos' },
    isBuiltIn: true,
    permissions: grantableOf('manager'),
  },
  {
    name: builtInRoleNames.staff,
    about: { en: 'The rights of staff, to add some', es: 'Los permisos del personal, para añadir algunos' },
    isBuiltIn: true,
    permissions: grantableOf('staff'),
  },
];

/** What gives a right, as the database finds it in a grant: built-in roles, and rights that a named role may list. */
export const giversOf = (permission: Permission): string[] => [
  ...builtInRoles.filter((role) => builtInRights[role].includes(permission)),
  ...grantableRights.filter((listed) => withBroughtRights([listed]).includes(permission)),
];
