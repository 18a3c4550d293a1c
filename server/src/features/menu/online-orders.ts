import { Refusal, routes, type RouteInput } from '@backoffice/core';
import type { MenuContext } from '../../http/context';
import { asMenuVisitor } from '../../http/guard';
import { handlePublic } from '../../http/handlers';
import { once } from '../../http/idempotency';
import { countAttempt } from '../../security/attempts';
import { findOrAddCustomer } from '../customers';
import { placeOrder } from '../orders/place-order';

type OnlineOrder = RouteInput<typeof routes.placeOnlineOrder>;

async function placeOnlineOrder(context: MenuContext, { name, phone, email, lines, expectedTotalMinor }: OnlineOrder) {
  if (!context.takesOrders) throw new Refusal('ordering_off');
  const customerId = await findOrAddCustomer(context, { name, phone, email });
  const order = await placeOrder(context, { storeId: context.storeId, channel: 'online', customerId, lines });
  if (order.totalMinor !== (expectedTotalMinor ?? order.totalMinor)) throw new Refusal('total_changed');
  return order;
}

const readReceipt = ({ db }: MenuContext, id: string) =>
  db.selectFrom('orders').select(['id', 'number', 'totalMinor']).where('id', '=', id).executeTakeFirstOrThrow();

export const onlineOrderHandler = handlePublic(routes.placeOnlineOrder, async (visit, order) => {
  await countAttempt(visit.services, 'publicOrder', visit.address);
  return asMenuVisitor(visit, { slug: order.slug, lock: 'shared' }, (context) =>
    once(context, context.storeId, visit.claim, {
      run: () => placeOnlineOrder(context, order),
      replay: (id) => readReceipt(context, id),
    }),
  );
});
