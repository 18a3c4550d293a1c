import type { ErrorTable } from '../contract/errors';

export const menuErrors = {
  ordering_off: { status: 409, en: 'Not accepting online orders', es: 'No se aceptan pedidos en línea' },
  total_changed: {
    status: 409,
    en: 'Prices have changed since this menu was opened',
    es: 'Los precios han cambiado desde que se abrió este menú',
  },
} satisfies ErrorTable;
