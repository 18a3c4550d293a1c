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
    en: 'This cannot change once the item is in a product, a purchase order or any movement but a count',
    es: 'Esto no puede cambiar si el artículo ya está en un producto, una orden de compra o un movimiento que no sea un conteo',
  },
  item_archived: {
    status: 409,
    en: '{{name}} is archived in this store. Restore it from Inventory',
    es: '{{name}} está archivado en esta tienda. Restáuralo desde Inventario',
  },
  item_on_sale: {
    status: 409,
    en: 'This item is used by what is still on sale: {{products}}',
    es: 'Este artículo se usa en lo que sigue a la venta: {{products}}',
  },
  item_not_stocked: {
    status: 409,
    en: 'The sending store does not keep this item',
    es: 'La tienda de origen no tiene este artículo',
  },
} satisfies ErrorTable;
