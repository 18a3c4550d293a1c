import type { ErrorTable } from '../contract/errors';

export const paymentsErrors = {
  method_in_use: {
    status: 409,
    en: 'This payment method has been used, so it can only be disabled',
    es: 'Este método de pago ya se usó, así que solo se puede desactivar',
  },
  method_type_fixed: {
    status: 409,
    en: 'This payment method has been used, so its type cannot change',
    es: 'Este método de pago ya se usó, así que su tipo no puede cambiar',
  },
  last_enabled_method: {
    status: 409,
    en: 'At least one payment method must stay enabled',
    es: 'Al menos un método de pago debe seguir activo',
  },
  already_voided: { status: 409, en: 'This has already been voided', es: 'Esto ya se anuló' },
  entry_of_order: {
    status: 409,
    en: 'This entry belongs to an order. Void the payment there',
    es: 'Este movimiento es de un pedido. Anula el pago allí',
  },
  empty_correction: {
    status: 400,
    en: 'Enter more than 0, or leave the amount out if no money moved',
    es: 'Escribe más de 0, o deja el importe vacío si no se movió dinero',
  },
} satisfies ErrorTable;
