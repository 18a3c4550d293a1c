import type { ErrorTable } from '../contract/errors';

export const stockErrors = {
  item_shared: {
    status: 403,
    en: 'Another store holds this item too, so only an owner can change its name or unit',
    es: 'Otra tienda también tiene este artículo, así que solo un propietario puede cambiar su nombre o unidad',
  },
  item_already_stocked: {
    status: 409,
    en: 'This store already has an item with this name',
    es: 'Esta tienda ya tiene un artículo con este nombre',
  },
  item_name_taken: {
    status: 409,
    en: 'The brand already has another item with this name',
    es: 'La marca ya tiene otro artículo con este nombre',
  },
  item_unit_differs: {
    status: 409,
    en: 'The brand already keeps this item in {{unit}}',
    es: 'La marca ya lleva este artículo en {{unit}}',
  },
  item_cost_basis_differs: {
    status: 409,
    en: 'The brand already keeps this item’s costs per {{costPer}} {{unit}}',
    es: 'La marca ya lleva los costos de este artículo por {{costPer}} {{unit}}',
  },
  item_in_use: {
    status: 409,
    en: 'This cannot change once the item is in a movement, a recipe or a purchase order',
    es: 'Esto no puede cambiar si el artículo ya está en un movimiento, una receta o una orden de compra',
  },
} satisfies ErrorTable;
