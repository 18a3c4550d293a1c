import { expect } from '@playwright/test';
import { IS_NEW, listsOnce, reads, renames } from '../write-checks';
import { tab } from '../write-steps';

export const writes = {
  'New brand': {
    file: 'brands/screens/new-brand-screen',
    route: 'createBrand',
    steps: ['Switch brand', 'New brand', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: async ({ owner }) =>
      expect((await owner.call('listBrands', {})).items).toMatchObject([{ name: 'Corner Café' }, { name: 'Mine' }]),
  },
  'Add a store': {
    file: 'brands/screens/store-form-screen',
    route: 'createStore',
    steps: [/^Switch store/, 'Add store', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listStores', 'Mine'),
  },
  'Rename a store': {
    file: 'brands/screens/store-form-screen',
    route: 'updateStore',
    steps: [tab('Settings'), /^Store details/, { Name: 'Mine' }],
    button: 'Save',
    colleague: renames('updateStore', 'storeA'),
    check: reads('getStore', 'storeA', { name: 'Mine' }),
  },
};
