import { createBusiness, visitor } from './people';

/** A business with a latte on store A's menu, and ways to read that menu and order from it. */
export async function openMenuCafe(server) {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const coffee = await owner.call('createCategory', { brandId, name: 'Coffee' });
  const addProduct = (fields) =>
    owner.call('createProduct', { brandId, categoryId: coffee.id, priceMinor: 400, taxRatePct: 10, ...fields });
  const beans = await owner.call('createStockItem', {
    storeId: storeA.id,
    name: 'House blend',
    unit: 'g',
    reorderLevel: 0,
    onHand: 100,
  });
  const latte = await addProduct({
    name: 'Latte',
    recipe: [{ itemId: beans.itemId, qty: 18 }],
    addonGroups: [
      {
        name: 'Extras',
        minChoices: 0,
        maxChoices: 1,
        options: [{ name: 'Double', priceDeltaMinor: 50, itemId: beans.itemId, qty: 9 }],
      },
    ],
  });
  const slug = storeA.publicSlug;
  const double = latte.addonGroups[0].options[0];
  const order = {
    slug,
    name: 'Ana',
    phone: '555 0101',
    lines: [{ productId: latte.id, qty: 2, addonOptionIds: [double.id] }],
  };
  return {
    ...business,
    addProduct,
    beans,
    latte,
    slug,
    page: (headers, query) => visitor(server).call('getMenu', { slug, ...query }, headers),
    place: (changes, headers) => visitor(server).attempt('placeOnlineOrder', { ...order, ...changes }, headers),
    orders: async () => (await owner.call('listOrders', { brandId })).items,
    customers: async () => (await owner.call('listCustomers', { brandId })).items,
  };
}

/** The products that a page of the menu hands to its script. */
export const productsOn = (page) => JSON.parse(page.match(/id="menu-data">(.*?)<\/script>/)[1]).products;
