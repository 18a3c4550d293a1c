import type { Wording } from '../text/language';

export const roles = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof roles)[number];

export const roleNames: Record<Role, Wording> = {
  owner: { en: 'Owner', es: 'Propietario' },
  manager: { en: 'Manager', es: 'Gerente' },
  staff: { en: 'Staff', es: 'Personal' },
};

/** How far a right extends: the whole brand, the member's stores, the member alone, or nowhere. */
export type Reach = 'brand' | 'stores' | 'self' | 'none';

interface Right {
  reach: Record<Role, Reach>;
  /** Completes "They can …". */
  wording: Wording;
  /** What a role may do, where that is narrower than the wording. */
  narrower?: Partial<Record<Role, Wording>>;
}

const ownerOnly = { owner: 'brand', manager: 'none', staff: 'none' } as const;
const managersInTheirStores = { owner: 'brand', manager: 'stores', staff: 'none' } as const;
const managersEverywhere = { owner: 'brand', manager: 'brand', staff: 'none' } as const;
const allInTheirStores = { owner: 'brand', manager: 'stores', staff: 'stores' } as const;
const staffForThemselves = { owner: 'brand', manager: 'stores', staff: 'self' } as const;

// People read their rights in this order, so the weighty ones come first.
const table = {
  'brand.edit': {
    reach: ownerOnly,
    wording: { en: 'Edit the brand, its stores and their settings', es: 'Editar la marca, sus tiendas y sus ajustes' },
  },
  'paymentMethods.edit': {
    reach: ownerOnly,
    wording: { en: 'Edit payment methods', es: 'Editar los métodos de pago' },
  },
  'members.invite': {
    reach: managersInTheirStores,
    wording: { en: 'Invite people to any role', es: 'Invitar a personas con cualquier rol' },
    narrower: { manager: { en: 'Invite staff', es: 'Invitar a personal' } },
  },
  'members.manage': {
    reach: ownerOnly,
    wording: {
      en: 'Change roles, remove members, transfer ownership and read the access log',
      es: 'Cambiar roles, quitar miembros, transferir la propiedad y leer el registro de accesos',
    },
  },
  'home.read': {
    reach: allInTheirStores,
    wording: { en: 'See today’s figures on Home', es: 'Ver las cifras de hoy en Inicio' },
    narrower: {
      staff: {
        en: 'See the low-stock count and next shift on Home',
        es: 'Ver el stock bajo y el próximo turno en Inicio',
      },
    },
  },
  'orders.manage': {
    reach: managersInTheirStores,
    wording: { en: 'See, record, refund and cancel orders', es: 'Ver, registrar, reembolsar y cancelar pedidos' },
  },
  'catalog.edit': {
    reach: managersEverywhere,
    wording: { en: 'See and edit the catalog', es: 'Ver y editar el catálogo' },
  },
  'suppliers.edit': {
    reach: managersEverywhere,
    wording: { en: 'See and edit suppliers', es: 'Ver y editar proveedores' },
  },
  'stock.count': { reach: allInTheirStores, wording: { en: 'See and count stock', es: 'Ver y contar el stock' } },
  'stock.edit': {
    reach: managersInTheirStores,
    wording: {
      en: 'Edit stock items, and record waste and corrections',
      es: 'Editar artículos y registrar mermas y correcciones',
    },
  },
  'costs.read': { reach: managersInTheirStores, wording: { en: 'See costs', es: 'Ver costos' } },
  'purchasing.manage': {
    reach: managersInTheirStores,
    wording: { en: 'Make and receive purchase orders', es: 'Crear y recibir órdenes de compra' },
  },
  'cash.manage': {
    reach: managersInTheirStores,
    wording: { en: 'See and use the cash drawer', es: 'Ver y usar la caja' },
  },
  'reports.read': {
    reach: managersInTheirStores,
    wording: { en: 'See sales, reports and performance', es: 'Ver ventas, informes y rendimiento' },
  },
  'shifts.read': {
    reach: staffForThemselves,
    wording: { en: 'See everyone’s shifts', es: 'Ver los turnos de todos' },
    narrower: { staff: { en: 'See own shifts', es: 'Ver sus propios turnos' } },
  },
  'shifts.edit': {
    reach: managersInTheirStores,
    wording: { en: 'Create, edit and delete shifts', es: 'Crear, editar y eliminar turnos' },
  },
  'customers.read': {
    reach: { owner: 'brand', manager: 'brand', staff: 'brand' },
    wording: { en: 'Look up customers and their points', es: 'Buscar clientes y sus puntos' },
  },
  'customers.history': {
    reach: managersInTheirStores,
    wording: { en: 'See customers’ orders, spend and visits', es: 'Ver pedidos, gasto y visitas de los clientes' },
  },
  'customers.edit': {
    reach: managersEverywhere,
    wording: { en: 'Add and edit customers, and adjust points', es: 'Añadir y editar clientes, y ajustar puntos' },
  },
  'customers.erase': { reach: ownerOnly, wording: { en: 'Erase customers', es: 'Borrar clientes' } },
  'members.read': {
    reach: staffForThemselves,
    wording: { en: 'See members and invitations', es: 'Ver miembros e invitaciones' },
    narrower: {
      manager: {
        en: 'See the owners and the people who share a store',
        es: 'Ver a los propietarios y a quienes comparten tienda',
      },
      staff: { en: 'See own role and stores', es: 'Ver su propio rol y sus tiendas' },
    },
  },
  'brand.read': {
    reach: allInTheirStores,
    wording: { en: 'See the brand and its stores', es: 'Ver la marca y sus tiendas' },
  },
  'brand.leave': {
    reach: { owner: 'self', manager: 'self', staff: 'self' },
    wording: { en: 'Leave the brand', es: 'Salir de la marca' },
    narrower: {
      owner: {
        en: 'Leave the brand, unless the last owner',
        es: 'Salir de la marca, salvo si no queda otro propietario',
      },
    },
  },
} satisfies Record<string, Right>;

export type Permission = keyof typeof table;

/** The one source of the route guards, the app's screens and the table in docs/access.md. */
export const permissionTable: Record<Permission, Right> = table;
export const permissions = Object.keys(table) as Permission[];

export const reachOf = (role: Role, permission: Permission): Reach => permissionTable[permission].reach[role];

export const can = (role: Role, permission: Permission): boolean => reachOf(role, permission) !== 'none';

export const rightWording = (role: Role, permission: Permission): Wording =>
  permissionTable[permission].narrower?.[role] ?? permissionTable[permission].wording;
