import { expect } from '@playwright/test';
import { edits, IS_NEW, isGone, listsOnce, reads, renames } from '../write-checks';
import { tab } from '../write-steps';

const aMethod = async ({ owner, storeId }) => ({
  method: await owner.call('createPaymentMethod', { storeId, name: 'Voucher', type: 'other' }),
});
const flowOf = async ({ owner, storeId }) =>
  (await owner.call('getStore', { id: storeId })).orderFlow.join().toLowerCase();
const addsAStep = {
  does: edits('updateStore', 'storeA', { orderFlow: ['new', 'preparing', 'ready', 'Checked', 'completed'] }),
  shows: ['Someone else has just changed this', 'Checked'],
  kept: async (shop) => expect(await flowOf(shop)).toContain('checked'),
};

export const writes = {
  'Add a payment method': {
    file: 'store-settings/components/method-sheet',
    route: 'createPaymentMethod',
    steps: [tab('Settings'), /^Payment methods/, 'Add payment method', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listPaymentMethods', 'Mine'),
  },
  'Rename a payment method': {
    file: 'store-settings/components/method-sheet',
    route: 'updatePaymentMethod',
    arrange: aMethod,
    steps: [tab('Settings'), /^Payment methods/, /^Voucher/, { Name: 'Mine' }],
    button: 'Save',
    colleague: renames('updatePaymentMethod', 'method'),
    check: reads('getPaymentMethod', 'method', { name: 'Mine' }),
  },
  'Delete a payment method': {
    file: 'store-settings/components/method-sheet',
    route: 'deletePaymentMethod',
    arrange: aMethod,
    steps: [tab('Settings'), /^Payment methods/, /^Voucher/, 'Delete'],
    button: 'Delete',
    again: ['Delete'],
    colleague: { does: edits('updatePaymentMethod', 'method', { name: 'Theirs' }) },
    check: isGone('getPaymentMethod', 'method'),
  },
  'Disable a payment method': {
    file: 'store-settings/components/method-sheet',
    route: 'updatePaymentMethod',
    arrange: aMethod,
    steps: [tab('Settings'), /^Payment methods/, /^Voucher/],
    button: 'Disable',
    colleague: {
      does: edits('updatePaymentMethod', 'method', { name: 'Theirs' }),
      kept: reads('getPaymentMethod', 'method', { name: 'Theirs' }),
    },
    check: reads('getPaymentMethod', 'method', { enabled: false }),
  },
  'Add a flow step': {
    file: 'store-settings/components/step-sheet',
    route: 'updateStore',
    steps: [tab('Settings'), /^Order flow/, 'Add step', { Name: 'Packed' }],
    button: 'Save',
    colleague: addsAStep,
    check: async (shop) => expect(await flowOf(shop)).toMatch(/^new,preparing,ready,(checked,)?packed,completed$/),
  },
  'Move a flow step': {
    file: 'store-settings/screens/order-flow-screen',
    route: 'updateStore',
    steps: [tab('Settings'), /^Order flow/],
    button: 'Move Ready up',
    colleague: addsAStep,
    check: async (shop) => expect(await flowOf(shop)).toMatch(/^new,ready,preparing,/),
  },
  'Turn online ordering off': {
    file: 'store-settings/screens/online-ordering-screen',
    route: 'updateStore',
    steps: [tab('Settings'), /^Online ordering/],
    button: ['Online ordering', 'switch'],
    colleague: { does: edits('updateStore', 'storeA', { onlineOrdering: false }) },
    check: reads('getStore', 'storeA', { onlineOrdering: false }),
  },
  'Edit the receipt footer': {
    file: 'store-settings/screens/receipt-defaults-screen',
    route: 'updateStore',
    steps: [tab('Settings'), /^Receipt and tax/, { 'Receipt footer': 'Thanks' }],
    button: 'Save',
    colleague: {
      does: edits('updateStore', 'storeA', { defaultTaxRatePct: 8 }),
      kept: reads('getStore', 'storeA', { defaultTaxRatePct: 8 }),
    },
    check: reads('getStore', 'storeA', { receiptFooter: 'Thanks' }),
  },
  'Rename the brand': {
    file: 'store-settings/screens/brand-details-screen',
    route: 'updateBrand',
    steps: [tab('Settings'), /^Brand details/, { Name: 'Mine' }],
    button: 'Save',
    colleague: renames('updateBrand', 'brand'),
    check: reads('getBrand', 'brand', { name: 'Mine' }),
  },
  'Delete a brand': {
    file: 'store-settings/screens/brand-details-screen',
    route: 'deleteBrand',
    async arrange({ owner, manager, staff }) {
      for (const { memberId } of [manager, staff]) await owner.call('removeMembership', { id: memberId });
    },
    steps: [tab('Settings'), /^Brand details/, 'Delete brand'],
    button: 'Delete',
    again: ['Delete brand'],
    colleague: 'A brand with a colleague cannot be deleted',
    check: isGone('getBrand', 'brand'),
    elsewhere: false,
  },
};
