import { fresh } from '../world';

/** `right` is the one that the docs ask for, and `input` builds a valid request for a place. */
export const inStore = (right, input) => ({ right, input, isBrandWide: false });
export const inBrand = (right, input) => ({ right, input, isBrandWide: true });

export const brand = ({ brandId }) => ({ brandId });
export const store = ({ storeId }) => ({ storeId });
export const theBrand = ({ brandId }) => ({ id: brandId });
export const the =
  (kind, fields = {}) =>
  (place) => ({ id: place[kind].id, ...fields });
export const aNew =
  (kind, fields = {}) =>
  async (place) => ({ id: (await fresh[kind](place)).id, ...fields });
export const overYear = ({ storeId }) => ({ storeId, from: '2026-01-01', to: '2026-12-31' });
