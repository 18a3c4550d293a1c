import { expect } from '@playwright/test';
import { edits, IS_NEW, listsOnce, reads, renames } from '../write-checks';
import { radio, tab } from '../write-steps';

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
  'Shut a store': {
    file: 'brands/components/shut-store-button',
    route: 'updateStore',
    steps: [tab('Settings'), 'Shut store'],
    button: 'Shut',
    again: ['Shut store'],
    colleague: {
      does: edits('updateStore', 'storeA', { address: 'Theirs' }),
      kept: reads('getStore', 'storeA', { address: 'Theirs' }),
    },
    check: reads('getStore', 'storeA', { archived: true }),
    elsewhere: false,
  },
  'Reopen a store': {
    file: 'brands/components/store-row',
    route: 'updateStore',
    arrange: async (shop) => ({ storeB: await edits('updateStore', 'storeB', { archived: true })(shop) }),
    steps: [/^Switch store/, radio('Shut'), /^Beach/],
    button: 'Reopen',
    again: [/^Beach/],
    colleague: 'A shut store takes no other change',
    check: reads('getStore', 'storeB', { archived: false }),
  },
};
