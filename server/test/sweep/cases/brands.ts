import { ANY_MEMBER } from '../rights';
import { fieldsOf, newName } from '../world';
import { inBrand, inStore, the, theBrand, brand } from './shapes';

export const cases = {
  getBrand: inBrand(ANY_MEMBER, theBrand),
  updateBrand: inBrand('brand.edit', ({ brandId }) => ({ id: brandId, name: newName() })),
  // These brands have orders, so whoever passes the guard is refused by the rule.
  deleteBrand: { ...inBrand('brand.edit', theBrand), statusIfAllowed: 409 },
  listStores: inBrand(ANY_MEMBER, brand),
  getStore: inStore(ANY_MEMBER, the('store')),
  createStore: inBrand('brand.edit', (place) => ({ ...fieldsOf.named(place), copyFromStoreId: place.storeId })),
  updateStore: inStore('brand.edit', the('store', { receiptFooter: 'Thank you' })),
};
