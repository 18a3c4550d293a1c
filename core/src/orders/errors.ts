import type { ErrorTable } from '../contract/errors';

export const ordersErrors = {
  sale_in_future: {
    status: 400,
    en: 'A sale cannot be dated in the future. Check the till’s clock',
    es: 'Una venta no puede tener fecha futura. Revisa el reloj de la caja',
  },
  addon_repeated: {
    status: 400,
    en: 'An add-on can be chosen only once in a line',
    es: 'Un complemento solo se puede elegir una vez por línea',
  },
  too_few_addons: {
    status: 400,
    en: 'Choose at least {{limit}} in “{{group}}”',
    es: 'Elige al menos {{limit}} en «{{group}}»',
  },
  too_many_addons: {
    status: 400,
    en: 'Choose at most {{limit}} in “{{group}}”',
    es: 'Elige como máximo {{limit}} en «{{group}}»',
  },
  negative_line: {
    status: 400,
    en: 'These add-ons take the price below zero',
    es: 'Estos complementos dejan el precio por debajo de cero',
  },
  discount_too_large: {
    status: 400,
    en: 'A discount cannot be more than the price',
    es: 'Un descuento no puede superar el precio',
  },
  line_not_in_order: { status: 400, en: 'This line is not in this order', es: 'Esta línea no es de este pedido' },
  product_unavailable: { status: 409, en: 'This product is not on sale', es: 'Este producto no está a la venta' },
  method_disabled: { status: 409, en: 'This payment method is disabled', es: 'Este método de pago está desactivado' },
  order_cancelled: {
    status: 409,
    en: 'This order is cancelled, so it cannot change',
    es: 'Este pedido está cancelado y no se puede cambiar',
  },
  order_completed: { status: 409, en: 'This order is already completed', es: 'Este pedido ya está completado' },
  order_moved_on: {
    status: 409,
    en: 'Someone else has already moved this order on',
    es: 'Otra persona ya hizo avanzar este pedido',
  },
  nothing_to_pay: { status: 409, en: 'This order is already paid', es: 'Este pedido ya está pagado' },
  payment_too_large: {
    status: 409,
    en: 'Payments cannot be more than the order’s total',
    es: 'Los pagos no pueden superar el total del pedido',
  },
  nothing_to_refund: { status: 409, en: 'Nothing is left to refund', es: 'No queda nada por reembolsar' },
  refund_too_large: {
    status: 409,
    en: 'A refund cannot be more than what is still paid',
    es: 'Un reembolso no puede superar lo que sigue pagado',
  },
  refund_quantity_too_large: {
    status: 409,
    en: 'Only {{left}} of this line can still be refunded',
    es: 'De esta línea solo se pueden reembolsar {{left}}',
  },
  refund_first: {
    status: 409,
    en: 'Refund this order’s payments before cancelling it',
    es: 'Reembolsa los pagos de este pedido antes de cancelarlo',
  },
  refund_not_voidable: { status: 409, en: 'A refund cannot be voided', es: 'Un reembolso no se puede anular' },
  void_below_refunds: {
    status: 409,
    en: 'This order’s refunds would then be more than its payments',
    es: 'Los reembolsos de este pedido superarían entonces sus pagos',
  },
} satisfies ErrorTable;
