import { ANY_MEMBER } from '../rights';
import { inBrand, inStore, overYear, the, theBrand } from './shapes';

export const cases = {
  getStoreSummary: inStore(ANY_MEMBER, the('store')),
  getBrandSummary: inBrand(ANY_MEMBER, theBrand),
  getReport: inStore('reports.read', overYear),
  listPerformance: inStore('reports.read', overYear),
};
