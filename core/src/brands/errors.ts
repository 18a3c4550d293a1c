import type { ErrorTable } from '../contract/errors';

export const brandsErrors = {
  currency_fixed: {
    status: 409,
    en: 'The currency is fixed once there is a product, a stock item or a cash entry',
    es: 'La moneda no se puede cambiar cuando ya hay productos, artículos o movimientos de caja',
  },
  currency_not_current: {
    status: 400,
    en: 'Choose a current ISO 4217 currency, like USD',
    es: 'Elige una moneda ISO 4217 vigente, como USD',
  },
  only_owners_add_brands: {
    status: 403,
    en: 'On this server, only the owner of a brand can add another. Ask an owner to invite you',
    es: 'En este servidor, solo quien ya es propietario de una marca puede añadir otra. Pide que te inviten',
  },
  brand_has_orders: {
    status: 409,
    en: 'A brand that has orders cannot be deleted. You can shut its stores instead',
    es: 'Una marca con pedidos no se puede eliminar. En su lugar, puedes cerrar sus tiendas',
  },
  brand_has_members: {
    status: 409,
    en: 'Remove the brand’s other members before deleting it',
    es: 'Quita a los demás miembros de la marca antes de eliminarla',
  },
  store_has_open_orders: {
    status: 409,
    en: 'Complete or cancel this store’s unfinished orders first: {{numbers}}',
    es: 'Completa o cancela primero los pedidos sin terminar de esta tienda: {{numbers}}',
  },
  store_has_open_purchases: {
    status: 409,
    en: 'Receive, close or cancel this store’s open purchase orders first: {{numbers}}',
    es: 'Recibe, cierra o cancela primero las órdenes de compra abiertas de esta tienda: {{numbers}}',
  },
  timezone_unknown: {
    status: 400,
    en: 'The database does not know this timezone. Choose a nearby city, like America/New_York',
    es: 'La base de datos no conoce esta zona horaria. Elige una ciudad cercana, como America/Bogota',
  },
  store_name_taken: {
    status: 409,
    en: 'Another store, open or shut, already has this name',
    es: 'Otra tienda, abierta o cerrada, ya tiene este nombre',
  },
  category_name_taken: {
    status: 409,
    en: 'Another category already has this name',
    es: 'Otra categoría ya tiene este nombre',
  },
  supplier_name_taken: {
    status: 409,
    en: 'Another supplier, current or archived, already has this name',
    es: 'Otro proveedor, activo o archivado, ya tiene este nombre',
  },
  method_name_taken: {
    status: 409,
    en: 'This store already has a payment method with this name',
    es: 'Esta tienda ya tiene un método de pago con este nombre',
  },
} satisfies ErrorTable;
