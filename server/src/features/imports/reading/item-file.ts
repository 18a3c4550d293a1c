import { limits, readTypedPercentage, type Wording } from '@backoffice/core';
import { columnsIn, columnsOf, plainHeading, type Column } from './columns';
import type { Line } from './grid';
import { headingKey, itemHeadings, type ItemField } from './headings';
import { itemReader, type ItemEntry, type TaxColumn } from './item-rows';
import { Sheet, type Reader, type ReadFile } from './sheet';
import { chooseStore, storeColumnsOf, storeOfLine } from './stores';
import { readTable } from './table';

export interface ItemReader extends Reader {
  storeName: string;
  fileStore?: string;
  seesCosts: boolean;
}

export type Purpose = 'products' | 'stock';

const examples: Record<Purpose, Wording> = {
  products: { en: 'Name, Price', es: 'Nombre, Precio' },
  stock: { en: 'Name, Quantity', es: 'Nombre, Cantidad' },
};
const NAMING: ItemField[] = ['id', 'sku', 'name'];
const OF_OTHER_SYSTEMS = [...itemHeadings.handle, ...itemHeadings.token, headingKey('variation name')];
const TAX_HEADING = /^(?:tax|impuesto) ?[-–"].*\(([\d.,]+) ?%\)$/i;
const MODIFIER_HEADING = /^(?:modifier|modificador|conjunto de modificadores)(?: set)? ?[-–]/i;

function taxColumnOf(column: Column): TaxColumn | [] {
  const rate = readTypedPercentage(TAX_HEADING.exec(plainHeading(column))?.[1]?.replace(',', '.') ?? '', 6, '.');
  return 'value' in rate ? { ...column, ratePct: rate.value } : [];
}

const without = ({ number, cells }: Line, columns: Column[]): Line => ({
  number,
  cells: cells.map((cell, place) => (columns.some(({ index }) => index === place) ? '' : cell)),
});

/** Reads a file of products or stock: a person's own, ours, or the item export of Loyverse, Square or Shopify. */
export async function readItemFile(bytes: Buffer, purpose: Purpose, reader: ItemReader): Promise<ReadFile<ItemEntry>> {
  const table = await readTable(bytes, {
    headings: itemHeadings,
    suffices: (fields) => fields.length > 1 && NAMING.some((field) => fields.includes(field)),
    example: examples[purpose][reader.language],
  });
  const headings = columnsIn(table.header);
  const isOtherSystem = headings.some(({ heading }) => OF_OTHER_SYSTEMS.includes(headingKey(heading)));
  const storeColumns = isOtherSystem ? storeColumnsOf(table.header) : [];
  const columns = columnsOf(without(table.header, storeColumns), itemHeadings);
  const sheet = new Sheet(table, columns, reader);

  // A file names its stores in headings or, like our own export of stock, in a column.
  const storeColumn = purpose === 'stock' && storeColumns.length === 0 ? columns.store?.[0] : undefined;
  const storeOf = (line: Line) => (storeColumn ? storeOfLine(line, storeColumn) : '');
  const fileStores = [...new Set([...storeColumns.map(({ store }) => store), ...table.lines.map(storeOf)])].filter(
    Boolean,
  );
  const fileStore = chooseStore(fileStores, reader.fileStore, reader.storeName) ?? null;
  for (const column of storeColumns.filter(({ store }) => store === fileStore))
    columns[column.field] = [column, ...(columns[column.field] ?? [])];
  if (fileStores.length > 0 && !fileStore) sheet.remarks.problem(storeColumns[0] ?? 'store', 'store_unchosen');

  if (columns.cost && !reader.seesCosts) {
    sheet.remarks.note('cost', 'costs_hidden');
    delete columns.cost;
  }
  sheet.learnDecimalMark(['price', 'newPrice', 'cost', 'onHand', 'reorderLevel'], isOtherSystem ? '.' : undefined);

  const taxes = headings.flatMap(taxColumnOf);
  const modifiers = headings.filter((column) => MODIFIER_HEADING.test(plainHeading(column)));
  const lines = table.lines.filter((line) => sheet.remarks.isSound && ['', fileStore].includes(storeOf(line)));
  const read = await sheet.read(itemReader({ purpose, isOtherSystem, taxes, modifiers }), {
    lines,
    alsoUsed: [...taxes, ...storeColumns],
  });
  return { ...read, fileStores: fileStores.slice(0, limits.storesOfMember), fileStore };
}
