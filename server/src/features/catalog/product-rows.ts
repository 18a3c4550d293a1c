import type { Product } from '@backoffice/core';
import { sql } from 'kysely';
import type { Db } from '../../db/query-builder';
import { productPhotoUrl } from './photo-url';

const recipe = sql<Product['recipe']>`(
  select coalesce(json_agg(json_build_object('itemId', r.item_id, 'qty', r.qty) order by r.position), '[]')
  from recipe_lines r where r.product_id = products.id)`;

export const productAddonGroups = sql<Product['addonGroups']>`(
  select coalesce(json_agg(json_build_object(
    'id', g.id, 'name', g.name, 'minChoices', g.min_choices, 'maxChoices', g.max_choices,
    'options', (
      select coalesce(json_agg(json_build_object(
        'id', o.id, 'name', o.name, 'priceDeltaMinor', o.price_delta_minor, 'itemId', o.item_id, 'qty', o.qty
      ) order by o.position), '[]')
      from addon_options o where o.group_id = g.id)
  ) order by g.position), '[]')
  from addon_groups g where g.product_id = products.id)`;

/** Products with their recipes and add-ons, in one query. */
export const productRows = (db: Db) =>
  db
    .selectFrom('products')
    .select([
      'products.id',
      'products.brandId',
      'products.categoryId',
      'products.name',
      'products.sku',
      'products.barcode',
      'products.priceMinor',
      'products.taxRatePct',
      'products.onlineVisible',
      'products.active',
      'products.itemId',
      productPhotoUrl.as('photoUrl'),
      recipe.as('recipe'),
      productAddonGroups.as('addonGroups'),
    ]);
