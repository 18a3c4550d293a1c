// Written from docs/access.md. Taken from the permission table, these would agree with any mistake in it.
const words = (text) => text.trim().split(/\s+/);

export const ANY_MEMBER = 'any member';

const staff = [ANY_MEMBER, ...words('stock.read stock.count customers.read')];
const manager = [
  ...staff,
  ...words(`
    members.invite members.read orders.read orders.sell orders.discount orders.backdate orders.refund
    catalog.read catalog.edit stock.waste stock.edit costs.read suppliers.read suppliers.edit purchasing.read
    purchasing.manage cash.read cash.manage reports.read activity.read shifts.read shifts.edit
    customers.add customers.edit customers.history`),
];
export const ownersOnly = words(`
  brand.edit paymentMethods.edit members.manage customers.erase roles.manage assignments.manage tills.manage`);

export const rightsOfRole = { staff, manager, owner: [...manager, 'data.export', ...ownersOnly] };

export const grantable = rightsOfRole.owner.filter((right) => ![ANY_MEMBER, ...ownersOnly].includes(right));

const brought = {
  'members.invite': 'members.read',
  'shifts.edit': 'shifts.read members.read',
  'orders.sell': 'orders.read catalog.read',
  'orders.discount': 'orders.sell orders.read catalog.read',
  'orders.backdate': 'orders.sell orders.read catalog.read',
  'orders.refund': 'orders.read',
  'cash.manage': 'cash.read',
  'catalog.edit': 'catalog.read',
  'stock.count': 'stock.read',
  'stock.waste': 'stock.read',
  'stock.edit': 'stock.read',
  'purchasing.read': 'costs.read suppliers.read',
  'purchasing.manage': 'purchasing.read costs.read suppliers.read stock.read',
  'suppliers.edit': 'suppliers.read',
  'customers.add': 'customers.read',
  'customers.edit': 'customers.add customers.read',
  'customers.history': 'customers.read',
};

/** All that a named role gives if it lists this right alone. */
export const rightsOfHolder = (right) => [ANY_MEMBER, right, ...words(brought[right] ?? right)];

/** Held in all of a member's stores, if in any. */
export const brandWideRights = words(`
  catalog.read catalog.edit suppliers.read suppliers.edit customers.read customers.add customers.edit`);

export const rightsOfTill = words(`
  orders.read orders.sell orders.discount orders.backdate catalog.read customers.read customers.add`);

/** A case's `right` may be a list, of which all are needed. */
export const suffice = (rights, { right }) => [right].flat().every((needed) => rights.includes(needed));

/** The reply fields that only a right's holders are sent. */
export const fieldsOfRight = {
  'costs.read': /UnitCost|inventoryValue/i,
  'cash.read': /cashInDrawer|cashFlow|floatsMinor|overShort/,
  'customers.history': /totalSpend|visitCount/,
  'reports.read': /salesTotal|^orderCount/,
};
