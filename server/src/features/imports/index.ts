import { routes, type ImportOptions } from '@backoffice/core';
import type { MemberContext } from '../../http/context';
import { planCustomers } from './customers/plan';
import { handleImport } from './handler';
import { planProducts } from './products/plan';
import { readCustomerFile } from './reading/customer-file';
import { readItemFile, type ItemReader } from './reading/item-file';
import type { Reader } from './reading/sheet';
import { planStock } from './stock/plan';
import { storeOf } from './store';

const readerOf = ({ language, brand }: MemberContext): Reader => ({ language, currency: brand.currency });

async function itemReaderOf(context: MemberContext, { fileStore }: ImportOptions): Promise<ItemReader> {
  const { id, name } = await storeOf(context);
  return { ...readerOf(context), storeName: name, fileStore, seesCosts: context.access.can('costs.read', id) };
}

export const importsHandlers = [
  handleImport(routes.importProducts, {
    readerOf: itemReaderOf,
    read: (bytes, reader) => readItemFile(bytes, 'products', reader),
    plan: planProducts,
  }),
  handleImport(routes.importStock, {
    readerOf: itemReaderOf,
    read: (bytes, reader) => readItemFile(bytes, 'stock', reader),
    plan: planStock,
  }),
  handleImport(routes.importCustomers, {
    readerOf: (context) => Promise.resolve(readerOf(context)),
    read: readCustomerFile,
    plan: planCustomers,
  }),
];
