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
} satisfies ErrorTable;
