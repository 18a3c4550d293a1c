import { tab } from '../tour-steps';

export const ways = {
  ImportProducts: [tab('Settings'), 'Import a file'],
  ImportStock: [tab('Inventory'), 'Import stock'],
  ImportCustomers: ['Customers', 'Import customers'],
};
