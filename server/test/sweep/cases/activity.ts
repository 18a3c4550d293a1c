import { inBrand, inStore, theBrand } from './shapes';

export const cases = {
  listActivity: inStore('activity.read', ({ brandId, storeId, worker }) => ({
    id: brandId,
    storeId,
    memberId: worker.memberId,
  })),
  listActivityAuthors: inBrand('activity.read', theBrand),
};

export const furnish = ({ owner, storeId }) =>
  owner.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor: 300 });
