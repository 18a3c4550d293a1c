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
