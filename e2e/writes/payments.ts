import { expect } from '@playwright/test';

const aFloat = async ({ owner, storeId }) =>
  void (await owner.call('createCashEntry', { storeId, kind: 'float', amountMinor: 10_000 }));
const paysIn = ({ manager, storeId }) => manager.call('createCashEntry', { storeId, kind: 'pay_in', amountMinor: 500 });
const drawerHolds =
  (minor) =>
  async ({ owner, storeId }) =>
    expect((await owner.call('getStoreSummary', { id: storeId })).cashInDrawerMinor).toBe(minor);
const closedOnce =
  (close) =>
  async ({ owner, storeId }) =>
    expect((await owner.call('listDrawerCloses', { storeId })).items).toMatchObject([close]);

export const writes = {
  'Pay-out': {
    file: 'payments/components/cash-entry-sheet',
    route: 'createCashEntry',
    arrange: aFloat,
    steps: [/^Cash in drawer/, 'Pay-out', { Amount: '20' }],
    button: 'Save',
    colleague: { does: paysIn, kept: drawerHolds(8500) },
    async check({ owner, storeId }) {
      const { items } = await owner.call('listCashEntries', { storeId });
      expect(items.filter(({ kind }) => kind === 'pay_out')).toMatchObject([{ amountMinor: 2000 }]);
    },
  },
  'Void a cash entry': {
    file: 'payments/components/void-entry-sheet',
    route: 'voidCashEntry',
    arrange: aFloat,
    steps: [/^Cash in drawer/, /^Opening float.*\$/, 'Void entry', { 'Right amount': '10', Reason: 'Slip' }],
    button: 'Void entry',
    colleague: { does: paysIn, kept: drawerHolds(1500) },
    async check({ owner, storeId }) {
      const { items } = await owner.call('listCashEntries', { storeId });
      expect(items.filter(({ replacesId }) => replacesId)).toMatchObject([{ amountMinor: 1000 }]);
    },
  },
  'Close the drawer': {
    file: 'payments/components/close-drawer-sheet',
    route: 'closeDrawer',
    arrange: aFloat,
    steps: [/^Cash in drawer/, 'Close the drawer', { Counted: '90' }, 'Close the drawer'],
    button: 'Close anyway',
    again: ['Close the drawer'],
    colleague: { does: paysIn, kept: closedOnce({ expectedMinor: 10_500 }) },
    check: closedOnce({ countedMinor: 9000 }),
  },
};
