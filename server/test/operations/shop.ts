import sharp from 'sharp';
import { ApiClient } from '../../tools/api-client';
import { createBusiness } from '../support/people';

export const OPENING_BEANS = 1_000_000;

/** A business whose store A sells a latte, with a photo, for 1100 with tax. Each takes 18 g of beans. */
export async function openShop(server) {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const storeId = storeA.id;
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'brown' } });
  const { photoUrl } = await owner.call('uploadPhoto', { brandId, file: new Blob([await image.png().toBuffer()]) });
  const beans = await owner.call('createStockItem', {
    storeId,
    name: 'Beans',
    unit: 'g',
    reorderLevel: 50,
    onHand: OPENING_BEANS,
  });
  const category = await owner.call('createCategory', { brandId, name: 'Coffee' });
  const latte = await owner.call('createProduct', {
    brandId,
    categoryId: category.id,
    name: 'Latte',
    priceMinor: 1000,
    taxRatePct: 10,
    photoUrl,
    recipe: [{ itemId: beans.itemId, qty: 18 }],
  });
  const customer = await owner.call('createCustomer', {
    brandId,
    name: 'Zoë O’Hara',
    email: 'zoe.ohara@example.com',
    phone: '555 0100 777',
    notes: 'Quotes " and \\ and\na new line, {braces}, NULL, \u2028 and ☕',
  });
  const [cash] = (await owner.call('listPaymentMethods', { storeId })).items;
  const sale = {
    storeId,
    lines: [{ productId: latte.id, qty: 1 }],
    payments: [{ methodId: cash.id }],
    customerId: customer.id,
    complete: true,
  };
  return { ...business, storeId, beans, latte, customer, sale, photoPath: new URL(photoUrl, server.origin).pathname };
}

/** The same sign-in, through another server process. */
export const through = (server, person) =>
  Object.assign(new ApiClient(server.origin, person.headers), { tokens: person.tokens });

export async function photoFrom(server, path) {
  const response = await fetch(server.origin + path);
  if (!response.ok) throw new Error(`The photo answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
