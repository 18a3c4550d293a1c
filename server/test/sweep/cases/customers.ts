import { fieldsOf } from '../world';
import { aNew, inBrand, the, brand } from './shapes';

export const cases = {
  listCustomers: inBrand('customers.read', brand),
  getCustomer: inBrand('customers.read', the('customer')),
  createCustomer: inBrand('customers.add', fieldsOf.named),
  updateCustomer: inBrand('customers.edit', the('customer', { notes: 'Oat milk' })),
  adjustPoints: inBrand('customers.edit', the('customer', { delta: 1 })),
  eraseCustomer: inBrand('customers.erase', aNew('customer')),
};
