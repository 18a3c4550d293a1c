import { expect } from '@playwright/test';

export const writes = {
  'Pay-out': {
    file: 'payments/components/cash-entry-sheet',
    route: 'createCashEntry',
    arrange: async ({ owner, storeId }) =>
      void (await owner.call('createCashEntry', { storeId, kind: 'float', amountMinor: 10_000 })),
    steps: [/^Cash in drawer/, 'Pay-out', { Amount: '20' }],
    button: 'Save',
    colleague: {
      does: ({ manager, storeId }) => manager.call('createCashEntry', { storeId, kind: 'pay_in', amountMinor: 500 }),
      kept: async ({ owner, storeId }) =>
        expect((await owner.call('getStoreSummary', { id: storeId })).cashInDrawerMinor).toBe(8500),
    },
    async check({ owner, storeId }) {
      const { items } = await owner.call('listCashEntries', { storeId });
      expect(items.filter(({ kind }) => kind === 'pay_out')).toMatchObject([{ amountMinor: 2000 }]);
    },
  },
};
