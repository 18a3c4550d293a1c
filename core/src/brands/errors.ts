import type { ErrorTable } from '../contract/errors';

export const brandsErrors = {
  currency_fixed: {
    status: 409,
    en: 'The currency is fixed once there is a product, a stock item or a cash entry',
    es: 'La moneda no se puede cambiar cuando ya hay productos, artículos o movimientos de caja',
  },
} satisfies ErrorTable;
