import { readdirSync } from 'node:fs';
import { createBusiness } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';

const folder = new URL('tour/', import.meta.url);
const areas = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));

/** How an owner gets from Home to each screen that needs a sign-in. A step is the start of a control's name. */
export const ways = Object.assign({}, ...areas.map((area) => area.ways));

/** A café with something on every screen, in long names and large amounts. */
export async function createCrowdedBusiness(server) {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeA } = business;
  const storeId = storeA.id;
  const stock = await createStock(business, {
    name: 'Organic single-origin Ethiopian Yirgacheffe espresso beans, washed',
    unit: 'kg',
    onHand: 123_456.789,
    reorderLevel: 200_000,
    avgUnitCostMinor: 1_234_567,
  });
  const product = await createProduct(business, {
    name: 'Triple caramel macchiato with Madagascar vanilla and whipped cream',
    priceMinor: 987_654_321,
    taxRatePct: 8.25,
    recipe: [{ itemId: stock.itemId, qty: 0.018 }],
    addonGroups: [
      { name: 'Milk', minChoices: 0, maxChoices: 1, options: [{ name: 'Unsweetened oat', priceDeltaMinor: 123_456 }] },
    ],
  });
  const customer = await owner.call('createCustomer', {
    brandId,
    name: 'María de los Ángeles Fernández-Villaverde Etxeberria',
    email: 'maria.de.los.angeles.fernandez.villaverde@example.com',
    phone: '+34 600 123 456',
  });
  const sale = await sell(business, product, { qty: 12, customerId: customer.id, employeeId: staff.memberId });
  for (const { furnish } of areas) await furnish?.({ ...business, storeId, stock, product, customer, sale });
  return business;
}
