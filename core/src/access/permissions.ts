import type { Wording } from '../text/language';

export const rightGroups = {
  brand: { en: 'The brand', es: 'La marca' },
  team: { en: 'Team and shifts', es: 'Equipo y turnos' },
  orders: { en: 'Orders', es: 'Pedidos' },
  figures: { en: 'Cash and figures', es: 'Caja y cifras' },
  catalog: { en: 'Catalog', es: 'Catálogo' },
  stock: { en: 'Inventory', es: 'Inventario' },
  purchasing: { en: 'Purchasing', es: 'Compras' },
  customers: { en: 'Customers', es: 'Clientes' },
  basics: { en: 'Every member', es: 'Todos los miembros' },
} satisfies Record<string, Wording>;
export type RightGroup = keyof typeof rightGroups;

interface Right<Name> extends Wording {
  group: RightGroup;
  /** Who has it without being given it. A named role can be given any right but those of `ownersOnly`. */
  heldBy: 'everyMember' | 'builtInRoles' | 'managers' | 'owners' | 'ownersOnly';
  /** Concerns records that all the stores share, so holding it in one store is holding it everywhere. */
  brandWide?: true;
  /** The rights that come with it, since its work cannot be done without them. */
  brings?: Name[];
}

const defineRights = <Name extends string>(table: Record<Name, Right<NoInfer<Name>>>) => table;

/**
 * The one source of the route guards, the database scope, the app's screens and the table in docs/access.md.
 * Each wording completes "They can …". People read their rights in this order, so the weighty ones come first.
 */
export const permissionTable = defineRights({
  'brand.edit': {
    group: 'brand',
    heldBy: 'ownersOnly',
    en: 'Edit the brand, its stores and their settings',
    es: 'Editar la marca, sus tiendas y sus ajustes',
  },
  'paymentMethods.edit': {
    group: 'brand',
    heldBy: 'ownersOnly',
    en: 'Edit payment methods',
    es: 'Editar los métodos de pago',
  },
  'tills.manage': {
    group: 'brand',
    heldBy: 'ownersOnly',
    en: 'Make and revoke till keys',
    es: 'Crear y revocar claves de TPV',
  },
  'members.manage': {
    group: 'team',
    heldBy: 'ownersOnly',
    en: 'Invite to any role, change roles, suspend and remove members, transfer ownership and read the access log',
    es: 'Invitar con cualquier rol, cambiar roles, suspender y quitar miembros, transferir la propiedad y leer el registro de accesos',
  },
  'roles.manage': {
    group: 'team',
    heldBy: 'ownersOnly',
    en: 'Make and edit named roles',
    es: 'Crear y editar roles propios',
  },
  'assignments.manage': {
    group: 'team',
    heldBy: 'ownersOnly',
    en: 'Give and end further roles and cover',
    es: 'Dar y terminar roles adicionales y suplencias',
  },
  'members.invite': {
    group: 'team',
    heldBy: 'managers',
    brings: ['members.read'],
    en: 'Invite staff',
    es: 'Invitar a personal',
  },
  'members.read': {
    group: 'team',
    heldBy: 'managers',
    en: 'See the owners and the people who share a store',
    es: 'Ver a los propietarios y a quienes comparten tienda',
  },
  'shifts.edit': {
    group: 'team',
    heldBy: 'managers',
    brings: ['shifts.read', 'members.read'],
    en: 'Create, edit and delete shifts',
    es: 'Crear, editar y eliminar turnos',
  },
  'shifts.read': { group: 'team', heldBy: 'managers', en: 'See everyone’s shifts', es: 'Ver los turnos de todos' },
  'orders.read': { group: 'orders', heldBy: 'managers', en: 'See orders', es: 'Ver pedidos' },
  'orders.sell': {
    group: 'orders',
    heldBy: 'managers',
    brings: ['orders.read', 'catalog.read'],
    en: 'Record sales, advance orders and take payments',
    es: 'Registrar ventas, avanzar pedidos y cobrar',
  },
  'orders.discount': {
    group: 'orders',
    heldBy: 'managers',
    brings: ['orders.sell'],
    en: 'Give discounts',
    es: 'Hacer descuentos',
  },
  'orders.backdate': {
    group: 'orders',
    heldBy: 'managers',
    brings: ['orders.sell'],
    en: 'Record a sale at an earlier time and price',
    es: 'Registrar una venta con hora y precio anteriores',
  },
  'orders.refund': {
    group: 'orders',
    heldBy: 'managers',
    brings: ['orders.read'],
    en: 'Refund and cancel orders',
    es: 'Reembolsar y cancelar pedidos',
  },
  'reports.read': {
    group: 'figures',
    heldBy: 'managers',
    en: 'See sales, reports and performance',
    es: 'Ver ventas, informes y rendimiento',
  },
  'activity.read': {
    group: 'figures',
    heldBy: 'managers',
    en: 'See who refunded, voided, discounted or corrected',
    es: 'Ver quién reembolsó, anuló, descontó o corrigió',
  },
  'costs.read': { group: 'figures', heldBy: 'managers', en: 'See costs', es: 'Ver costos' },
  'cash.read': { group: 'figures', heldBy: 'managers', en: 'See the cash drawer', es: 'Ver la caja' },
  'cash.manage': {
    group: 'figures',
    heldBy: 'managers',
    brings: ['cash.read'],
    en: 'Open, close and pay in and out of the cash drawer',
    es: 'Abrir y cerrar la caja, e ingresar y retirar efectivo',
  },
  'data.export': {
    group: 'figures',
    heldBy: 'owners',
    en: 'Export what they can see as files',
    es: 'Exportar a archivos lo que pueden ver',
  },
  'catalog.read': {
    group: 'catalog',
    heldBy: 'managers',
    brandWide: true,
    en: 'See the catalog',
    es: 'Ver el catálogo',
  },
  'catalog.edit': {
    group: 'catalog',
    heldBy: 'managers',
    brandWide: true,
    brings: ['catalog.read'],
    en: 'Edit the catalog and its prices',
    es: 'Editar el catálogo y sus precios',
  },
  'stock.read': { group: 'stock', heldBy: 'builtInRoles', en: 'See stock', es: 'Ver el stock' },
  'stock.count': {
    group: 'stock',
    heldBy: 'builtInRoles',
    brings: ['stock.read'],
    en: 'Count stock',
    es: 'Contar el stock',
  },
  'stock.waste': {
    group: 'stock',
    heldBy: 'managers',
    brings: ['stock.read'],
    en: 'Record waste',
    es: 'Registrar mermas',
  },
  'stock.edit': {
    group: 'stock',
    heldBy: 'managers',
    brings: ['stock.read'],
    en: 'Edit, correct and move stock',
    es: 'Editar, corregir y trasladar el stock',
  },
  'purchasing.read': {
    group: 'purchasing',
    heldBy: 'managers',
    brings: ['costs.read', 'suppliers.read'],
    en: 'See purchase orders',
    es: 'Ver órdenes de compra',
  },
  'purchasing.manage': {
    group: 'purchasing',
    heldBy: 'managers',
    brings: ['purchasing.read', 'stock.read'],
    en: 'Make and receive purchase orders',
    es: 'Crear y recibir órdenes de compra',
  },
  'suppliers.read': {
    group: 'purchasing',
    heldBy: 'managers',
    brandWide: true,
    en: 'See suppliers',
    es: 'Ver proveedores',
  },
  'suppliers.edit': {
    group: 'purchasing',
    heldBy: 'managers',
    brandWide: true,
    brings: ['suppliers.read'],
    en: 'Edit suppliers',
    es: 'Editar proveedores',
  },
  'customers.read': {
    group: 'customers',
    heldBy: 'builtInRoles',
    brandWide: true,
    en: 'Look up customers and their points',
    es: 'Buscar clientes y sus puntos',
  },
  'customers.add': {
    group: 'customers',
    heldBy: 'managers',
    brandWide: true,
    brings: ['customers.read'],
    en: 'Add customers',
    es: 'Añadir clientes',
  },
  'customers.edit': {
    group: 'customers',
    heldBy: 'managers',
    brandWide: true,
    brings: ['customers.add'],
    en: 'Edit customers and adjust points',
    es: 'Editar clientes y ajustar puntos',
  },
  'customers.history': {
    group: 'customers',
    heldBy: 'managers',
    brings: ['customers.read'],
    en: 'See customers’ spend and visits',
    es: 'Ver el gasto y las visitas de los clientes',
  },
  'customers.erase': {
    group: 'customers',
    heldBy: 'ownersOnly',
    brandWide: true,
    en: 'Erase customers',
    es: 'Borrar clientes',
  },
  'home.read': { group: 'basics', heldBy: 'everyMember', en: 'Open Home', es: 'Abrir Inicio' },
  'brand.read': {
    group: 'basics',
    heldBy: 'everyMember',
    en: 'See the brand and its stores',
    es: 'Ver la marca y sus tiendas',
  },
  'shifts.readOwn': { group: 'basics', heldBy: 'everyMember', en: 'See own shifts', es: 'Ver sus propios turnos' },
  'members.readOwn': {
    group: 'basics',
    heldBy: 'everyMember',
    en: 'See own role and stores',
    es: 'Ver su propio rol y sus tiendas',
  },
  'brand.leave': { group: 'basics', heldBy: 'everyMember', en: 'Leave the brand', es: 'Salir de la marca' },
});

export type Permission = keyof typeof permissionTable;
export const permissions = Object.keys(permissionTable) as Permission[];

export const rightsHeldBy = (...holders: Right<Permission>['heldBy'][]): Permission[] =>
  permissions.filter((permission) => holders.includes(permissionTable[permission].heldBy));

/** These rights with all that they bring, in the table's order. */
export function withBroughtRights(listed: readonly Permission[]): Permission[] {
  const held = new Set(listed);
  for (const permission of held) permissionTable[permission].brings?.forEach((brought) => held.add(brought));
  return permissions.filter((permission) => held.has(permission));
}
