import { defineStrings } from '@/i18n/strings';

export const homeStrings = defineStrings(
  {
    hello: 'Hello',
    sales: 'Sales today',
    orders: 'Orders today',
    cash: 'Cash in drawer',
    low: 'Low stock',
    purchases: 'Open purchase orders',
    nextShift: 'Next shift',
    noShift: 'None scheduled yet',
    switchStore: 'Switch store',
  },
  {
    hello: 'Hola',
    sales: 'Ventas de hoy',
    orders: 'Pedidos de hoy',
    cash: 'Efectivo en caja',
    low: 'Stock bajo',
    purchases: 'Compras abiertas',
    nextShift: 'Próximo turno',
    noShift: 'Aún no tienes ninguno',
    switchStore: 'Cambiar de tienda',
  },
);
