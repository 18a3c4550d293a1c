import { planAdvance, planCancellation, planPayment, planRefund, routes } from '@backoffice/core';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { changeOrder, checkMethod, lockOrder } from './change-order';
import { listOrders } from './listing';
import { placeOrder } from './place-order';
import { readOrder } from './reading';
import { voidPayment } from './void-payment';

export const ordersHandlers = [
  handle(routes.listOrders, listOrders),

  handle(routes.getOrder, (context, { id }) => readOrder(context, id)),

  handle(routes.createOrder, {
    run: (context, sale) => placeOrder(context, { ...sale, channel: 'in_store' }),
    replay: readOrder,
  }),

  handle(routes.advanceOrder, {
    async run(context, { id, from }) {
      const order = await lockOrder(context, id);
      return changeOrder(context, order, planAdvance(order, from));
    },
    replay: readOrder,
  }),

  handle(routes.payOrder, {
    async run(context, { id, ...payment }) {
      const order = await lockOrder(context, id);
      await checkMethod(context, order.storeId, payment.methodId);
      return changeOrder(context, order, planPayment(order, payment));
    },
    replay: readOrder,
  }),

  handle(routes.refundOrder, {
    async run(context, { id, ...refund }) {
      const order = await lockOrder(context, id);
      await checkIds(context, 'order_lines', idsIn('lines', refund.lines, 'lineId'), order.storeId);
      const paidBy = order.payments.map(({ methodId }) => methodId);
      if (refund.methodId) await checkMethod(context, order.storeId, refund.methodId, paidBy);
      return changeOrder(context, order, planRefund(order, refund));
    },
    replay: readOrder,
  }),

  handle(routes.cancelOrder, {
    async run(context, { id, reason }) {
      const order = await lockOrder(context, id);
      return changeOrder(context, order, planCancellation(order, reason));
    },
    replay: readOrder,
  }),

  handle(routes.voidPayment, { run: voidPayment, replay: readOrder }),
];
