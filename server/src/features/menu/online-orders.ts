import { Refusal, routes, type RouteInput } from '@backoffice/core';
import type { IncomingRequest, MenuContext } from '../../http/context';
import { asMenuVisitor } from '../../http/guard';
import { handlePublic } from '../../http/handlers';
import { runOncePerKey, settleKey } from '../../http/idempotency';
import { countAttempt } from '../../security/attempts';
import { findOrAddCustomer } from '../customers';
import { placeOrder } from '../orders/place-order';
import { countUnpaidOrder, refuseSoldOut } from './order-checks';

type OnlineOrder = RouteInput<typeof routes.placeOnlineOrder>;

async function placeOnlineOrder(context: MenuContext, { services, address }: IncomingRequest, wanted: OnlineOrder) {
  if (!context.takesOrders) throw new Refusal('ordering_off');
  const { storeId } = context;
  const { slug, lines, expectedTotalMinor, ...contact } = wanted;
  const customerId = await findOrAddCustomer(context, contact);
  const order = await placeOrder(context, {
    storeId,
    channel: 'online',
    customerId,
    contact,
    lines,
    expectedTotalMinor,
  });
  await refuseSoldOut(context, order);
  await countUnpaidOrder(context, order.id, services.keys.digest('address', `${storeId} ${address}`));
  return order;
}

const readReceipt = ({ db }: MenuContext, id: string | null) =>
  db.selectFrom('orders').select(['id', 'number', 'totalMinor']).where('id', '=', id).executeTakeFirstOrThrow();

const storeKeys = (context: MenuContext) => ({ ...context, callerId: context.storeId });

export const onlineOrderHandlers = [
  handlePublic(routes.placeOnlineOrder, async (request, order) => {
    await countAttempt(request.services, 'publicOrder', request.address);
    return asMenuVisitor(request, { slug: order.slug, lock: 'shared' }, (context) =>
      runOncePerKey<{ number: number; totalMinor: number }>(storeKeys(context), request.keyedWrite, {
        run: () => placeOnlineOrder(context, request, order),
        replay: (id) => readReceipt(context, id),
      }),
    );
  }),

  handlePublic(routes.settleOnlineOrder, async (request, { slug, key }) => {
    // Counted apart, so that an address which has used up its orders still learns what became of them.
    await countAttempt(request.services, 'publicOrder', `outcome ${request.address}`);
    return asMenuVisitor(request, { slug, lock: 'shared' }, async (context) => {
      const { saved } = await settleKey(storeKeys(context), routes.placeOnlineOrder, key);
      if (!saved) return { saved, order: null };
      const { recordId } = await context.db
        .selectFrom('idempotencyKeys')
        .select('recordId')
        .where((where) => where.and({ callerId: context.storeId, route: routes.placeOnlineOrder.path, key }))
        .executeTakeFirstOrThrow();
      return { saved, order: await readReceipt(context, recordId) };
    });
  }),
];
