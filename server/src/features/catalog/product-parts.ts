import { randomUUID } from 'node:crypto';
import { Refusal, type AddonGroupFields, type Product } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';

// Rows travel as one JSON parameter, so that each statement is prepared once whatever their number.

export async function replaceRecipe(
  { db, brand }: MemberContext,
  productId: string,
  recipe: Product['recipe'],
): Promise<void> {
  await db.deleteFrom('recipeLines').where('productId', '=', productId).execute();
  await sql`
    insert into recipe_lines (brand_id, product_id, item_id, qty, position)
    select ${brand.id}, ${productId}, "itemId", qty, position
    from json_to_recordset(${JSON.stringify(recipe.map((line, position) => ({ ...line, position })))})
      as given ("itemId" uuid, qty numeric, position integer)`.execute(db);
}

/** An id in the body must be one that this product already has, and of the same kind. */
async function checkAddonIds({ db }: MemberContext, productId: string, groups: AddonGroupFields[]): Promise<void> {
  const given = groups
    .flatMap((group, index) => [
      { kind: 'group', id: group.id, field: `addonGroups.${index}.id` },
      ...group.options.map(({ id }, place) => ({
        kind: 'option',
        id,
        field: `addonGroups.${index}.options.${place}.id`,
      })),
    ])
    .filter(({ id }) => id);
  if (given.length === 0) return;
  const { rows } = await sql<{ field: string; isKnown: boolean }>`
    select given.field, g.id is not null as is_known
    from json_to_recordset(${JSON.stringify(given)}) as given (kind text, id uuid, field text)
    left join addon_groups g on g.id = case given.kind
      when 'group' then given.id else (select o.group_id from addon_options o where o.id = given.id) end
    where g.product_id is distinct from ${productId} limit 1`.execute(db);
  const [stray] = rows;
  if (stray) throw new Refusal(stray.isKnown ? 'addon_of_another_product' : 'not_found', { field: stray.field });
}

/** Groups and options that come with their id keep it, so open baskets and tills stay valid. The rest are deleted. */
export async function replaceAddonGroups(
  context: MemberContext,
  productId: string,
  given: AddonGroupFields[],
): Promise<void> {
  const { db, brand } = context;
  await checkAddonIds(context, productId, given);
  const groups = given.map((group, position) => ({ ...group, id: group.id ?? randomUUID(), position }));
  const options = groups.flatMap((group) =>
    group.options.map((option, position) => ({
      ...option,
      id: option.id ?? randomUUID(),
      groupId: group.id,
      qty: option.itemId ? (option.qty ?? 1) : null,
      position,
    })),
  );

  await sql`
    insert into addon_groups (id, brand_id, product_id, name, min_choices, max_choices, position)
    select id, ${brand.id}, ${productId}, name, "minChoices", "maxChoices", position
    from json_to_recordset(${JSON.stringify(groups)})
      as given (id uuid, name text, "minChoices" integer, "maxChoices" integer, position integer)
    on conflict (id) do update set (name, min_choices, max_choices, position) =
      (excluded.name, excluded.min_choices, excluded.max_choices, excluded.position)`.execute(db);
  await sql`
    insert into addon_options (id, brand_id, group_id, name, price_delta_minor, item_id, qty, position)
    select id, ${brand.id}, "groupId", name, "priceDeltaMinor", "itemId", qty, position
    from json_to_recordset(${JSON.stringify(options)})
      as given (id uuid, "groupId" uuid, name text, "priceDeltaMinor" bigint, "itemId" uuid, qty numeric, position integer)
    on conflict (id) do update set (group_id, name, price_delta_minor, item_id, qty, position) =
      (excluded.group_id, excluded.name, excluded.price_delta_minor, excluded.item_id, excluded.qty, excluded.position)
  `.execute(db);

  const keptGroups = groups.map(({ id }) => id);
  const keptOptions = options.map(({ id }) => id);
  await db
    .deleteFrom('addonOptions')
    .where(isAnyOf('groupId', keptGroups))
    .where(({ not }) => not(isAnyOf('id', keptOptions)))
    .execute();
  await db
    .deleteFrom('addonGroups')
    .where('productId', '=', productId)
    .where(({ not }) => not(isAnyOf('id', keptGroups)))
    .execute();
}
