import type { ErrorTable } from '../contract/errors';

export const menuErrors = {
  ordering_off: { status: 409, en: 'Not accepting online orders', es: 'No se aceptan pedidos en línea' },
  total_changed: {
    status: 409,
    en: 'Prices have changed. Check the new total, then try again',
    es: 'Los precios han cambiado. Revisa el nuevo total e inténtalo de nuevo',
  },
} satisfies ErrorTable;
