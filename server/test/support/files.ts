import { parse } from 'csv-parse/sync';

const everyPage = async (person, route, query, cursor?) => {
  const { items, nextCursor } = await person.call(route, { ...query, limit: 200, cursor });
  return nextCursor ? [...items, ...(await everyPage(person, route, query, nextCursor))] : items;
};

export const fileOf = (content) => new Blob([Array.isArray(content) ? content.join('\n') : content]);

/** An export as records, by heading. */
export const recordsOf = (csv) => parse<Record<string, string>>(csv, { columns: true, bom: true });

/** Each problem or note as "row column code". */
export const placesOf = (remarks) => remarks.map(({ row, column, code }) => `${row} ${column} ${code}`);

/** A new brand of this owner's with one store, Quay, and ways to import into it and look at it. */
export async function createShop(owner, brandFields = {}) {
  const brand = { name: 'Quay Goods', currency: 'USD', timezone: 'UTC', ...brandFields };
  const { id: brandId } = await owner.call('createBrand', brand);
  const { id: storeId } = await owner.call('createStore', { brandId, name: 'Quay' });
  const importing =
    (route, scope) =>
    (content, options = {}) =>
      owner.call(route, { ...scope, ...options, file: fileOf(content) });
  return {
    owner,
    brandId,
    storeId,
    importProducts: importing('importProducts', { storeId }),
    importStock: importing('importStock', { storeId }),
    importCustomers: importing('importCustomers', { brandId }),
    stock: () => everyPage(owner, 'listStockItems', { storeId }),
    customers: () => everyPage(owner, 'listCustomers', { brandId }),
    async products() {
      const categories = await everyPage(owner, 'listCategories', { brandId });
      const products = await everyPage(owner, 'listProducts', { brandId });
      return products.map((product) => ({
        ...product,
        category: categories.find(({ id }) => id === product.categoryId).name,
      }));
    },
  };
}
