import { z } from 'zod';
import { id } from './fields';
import { limits } from './limits';
import { problem } from './problems';

export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(limits.pageSize).default(50),
  cursor: z.string().max(4000).optional(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The query of a list of a brand's records. */
export const brandList = <Filters extends z.ZodRawShape>(filters: Filters) =>
  z.strictObject({ brandId: id, ...paging, ...filters });

/** A query over one store, or over all the caller's stores in a brand. */
export const storeQuery = <Filters extends z.ZodRawShape>(filters: Filters) =>
  z
    .strictObject({ storeId: id.optional(), brandId: id.optional(), ...filters })
    .refine(
      (query: { storeId?: unknown; brandId?: unknown }) => (query.storeId ?? query.brandId) !== undefined,
      problem({ en: 'Give storeId or brandId', es: 'Indica storeId o brandId' }, 'storeId'),
    );

export const storeList = <Filters extends z.ZodRawShape>(filters: Filters) => storeQuery({ ...paging, ...filters });
