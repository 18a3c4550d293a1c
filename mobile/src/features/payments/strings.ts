import { defineStrings } from '@/i18n/strings';

export const paymentsStrings = defineStrings(
  {
    title: 'Cash drawer',
    balance: 'Cash in drawer',
    amount: 'Amount',
    floatHint: 'The balance starts again from this amount.',
    empty: 'No cash entries yet',
    emptyDetail: 'Count the drawer and record an opening float.',
    kinds: {
      float: 'Opening float',
      pay_in: 'Pay-in',
      pay_out: 'Pay-out',
      sale_cash: 'Cash sale',
      refund_cash: 'Cash refund',
    },
    overdrawTitle: 'Pay out more than the drawer holds?',
    overdrawDetail: 'The drawer holds {{held}}. Paying out {{amount}} leaves {{left}}.',
  },
  {
    title: 'Caja',
    balance: 'Efectivo en caja',
    amount: 'Importe',
    floatHint: 'El saldo vuelve a empezar desde este importe.',
    empty: 'Aún no hay movimientos',
    emptyDetail: 'Cuenta la caja y registra un fondo inicial.',
    kinds: {
      float: 'Fondo inicial',
      pay_in: 'Ingreso',
      pay_out: 'Retiro',
      sale_cash: 'Venta en efectivo',
      refund_cash: 'Reembolso en efectivo',
    },
    overdrawTitle: '¿Retirar más de lo que hay en caja?',
    overdrawDetail: 'En caja hay {{held}}. Al retirar {{amount}} quedarán {{left}}.',
  },
);
