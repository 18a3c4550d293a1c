import { Refusal, type Product, type RouteInput, type routes } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { idsIn } from '../../http/guard';

type ItemUser = Pick<RouteInput<typeof routes.updateProduct>, 'itemId' | 'recipe' | 'addonGroups'>;

/** The items that a product names, by the field that holds each. */
export const itemsByField = ({ itemId, recipe, addonGroups = [] }: ItemUser) => ({
  itemId,
  ...idsIn('recipe', recipe, 'itemId'),
  ...Object.fromEntries(
    addonGroups.flatMap(({ options }, index) =>
      Object.entries(idsIn(`addonGroups.${index}.options`, options, 'itemId')),
    ),
  ),
});

/** Refuses an edit after which a product on sale uses an item that every store has archived, and before did not. */
export async function refuseArchivedItems({ db }: MemberContext, product: Product, stored?: Product): Promise<void> {
  const usedBefore = new Set(stored?.active ? Object.values(itemsByField(stored)) : []);
  const fields = new Map(
    Object.entries(itemsByField(product)).flatMap(([field, id]) => (id && !usedBefore.has(id) ? [[id, field]] : [])),
  );
  if (!product.active || fields.size === 0) return;
  const items = db
    .selectFrom('items')
    .select(['id', 'name'])
    .where(isAnyOf('id', [...fields.keys()]))
    .orderBy('id');
  // Waits for an item that is being archived, which only a later statement then sees.
  await items.forKeyShare().execute();
  const archived = await items.where(sql<boolean>`app.is_archived_everywhere(id)`).executeTakeFirst();
  if (archived)
    throw new Refusal('uses_archived_item', { field: fields.get(archived.id), details: { item: archived.name } });
}
