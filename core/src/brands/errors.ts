import type { ErrorTable } from '../contract/errors';

export const brandsErrors = {
  currency_fixed: {
    status: 409,
    en: 'The currency is fixed once there is a product, a stock item or a cash entry',
    es: 'La moneda no se puede cambiar cuando ya hay productos, artículos o movimientos de caja',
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
