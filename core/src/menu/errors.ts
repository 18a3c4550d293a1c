import type { ErrorTable } from '../contract/errors';

export const menuErrors = {
  ordering_off: { status: 409, en: 'Not accepting online orders', es: 'No se aceptan pedidos en línea' },
  sold_out: { status: 409, en: 'Sold out', es: 'Agotado' },
  too_few_left: { status: 409, en: 'Only {{left}} left', es: 'Unidades disponibles: {{left}}' },
  too_many_unpaid_orders: {
    status: 429,
    en: 'This store already has {{limit}} unpaid orders from your network. Please order in the store',
    es: 'Esta tienda ya tiene {{limit}} pedidos sin pagar hechos desde tu red. Pide en la tienda',
  },
  total_changed: {
    status: 409,
    en: 'Prices have changed. Check the new total, then try again',
    es: 'Los precios han cambiado. Revisa el nuevo total e inténtalo de nuevo',
  },
} satisfies ErrorTable;
