import { edits, IS_NEW, isGone, listsOnce, reads } from '../write-checks';

const aCustomer = async ({ owner, brandId }) => ({
  customer: await owner.call('createCustomer', { brandId, name: 'Ana', marketingConsent: true }),
});
const toAna = ['Customers', /Ana/];

export const writes = {
  'Add a customer': {
    file: 'customers/components/customer-sheet',
    route: 'createCustomer',
    steps: ['Customers', 'Add customer', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listCustomers', 'Mine'),
  },
  'Edit a customer’s notes': {
    file: 'customers/components/customer-sheet',
    route: 'updateCustomer',
    arrange: aCustomer,
    steps: [...toAna, 'Edit customer', { Notes: 'Oat milk' }],
    button: 'Save',
    colleague: {
      does: edits('updateCustomer', 'customer', { marketingConsent: false }),
      kept: reads('getCustomer', 'customer', { marketingConsent: false }),
    },
    check: reads('getCustomer', 'customer', { notes: 'Oat milk' }),
  },
  'Adjust points': {
    file: 'customers/components/points-sheet',
    route: 'adjustPoints',
    arrange: aCustomer,
    steps: [...toAna, 'Adjust points', { 'Points to add': '20' }],
    button: 'Save',
    colleague: { does: edits('updateCustomer', 'customer', { name: 'Theirs' }) },
    check: reads('getCustomer', 'customer', { points: 20 }),
  },
  'Erase a customer': {
    file: 'customers/screens/customer-detail-screen',
    route: 'eraseCustomer',
    arrange: aCustomer,
    steps: [...toAna, 'Erase customer'],
    button: 'Erase',
    again: ['Erase customer'],
    colleague: { does: edits('updateCustomer', 'customer', { notes: 'Moved away' }) },
    check: isGone('getCustomer', 'customer'),
  },
};
