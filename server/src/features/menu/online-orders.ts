import { Refusal, routes, type RouteInput } from '@backoffice/core';
import type { MenuContext } from '../../http/context';
import { asMenuVisitor } from '../../http/guard';
import { handlePublic } from '../../http/handlers';
import { runOncePerKey } from '../../http/idempotency';
import { countAttempt } from '../../security/attempts';
import { findOrAddCustomer } from '../customers';
import { placeOrder } from '../orders/place-order';

type OnlineOrder = RouteInput<typeof routes.placeOnlineOrder>;

async function placeOnlineOrder(context: MenuContext, { name, phone, email, lines, expectedTotalMinor }: OnlineOrder) {
  if (!context.takesOrders) throw new Refusal('ordering_off');
  const customerId = await findOrAddCustomer(context, { name, phone, email });
  return placeOrder(context, { storeId: context.storeId, channel: 'online', customerId, lines, expectedTotalMinor });
}

const readReceipt = ({ db }: MenuContext, id: string) =>
  db.selectFrom('orders').select(['id', 'number', 'totalMinor']).where('id', '=', id).executeTakeFirstOrThrow();

export const onlineOrderHandler = handlePublic(routes.placeOnlineOrder, async (request, order) => {
  await countAttempt(request.services, 'publicOrder', request.address);
  return asMenuVisitor(request, { slug: order.slug, lock: 'shared' }, (context) =>
    runOncePerKey<{ number: number; totalMinor: number }>(
      { ...context, callerId: context.storeId },
      request.keyedWrite,
      {
        run: () => placeOnlineOrder(context, order),
        replay: (id) => readReceipt(context, id),
      },
    ),
  );
});
