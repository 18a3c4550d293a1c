import { z } from 'zod';
import { amount, clearable, email, id, name, nothing, phone, text } from '../contract/fields';
import { limits } from '../contract/limits';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { idempotencyKey } from '../contract/service';
import { orderedLine } from '../orders/contract';
import { MOST_ONLINE_ORDER_UNITS, unitsIn } from './order-size';

const onlineOrder = z
  .strictObject({
    name,
    phone: clearable(phone),
    email: clearable(email),
    lines: z
      .array(orderedLine.extend({ qty: z.int().min(1).max(limits.publicLineQuantity) }))
      .min(1)
      .max(limits.publicOrderLines)
      .refine(
        (lines) => unitsIn(lines) <= MOST_ONLINE_ORDER_UNITS,
        problem({
          en: `An online order holds at most ${MOST_ONLINE_ORDER_UNITS} units`,
          es: `Un pedido en línea admite como máximo ${MOST_ONLINE_ORDER_UNITS} unidades`,
        }),
      ),
    /** The total that the customer saw. The order is refused if it would cost anything else. */
    expectedTotalMinor: amount.optional(),
  })
  .refine(
    (order) => Boolean(order.phone ?? order.email),
    problem({ en: 'Give a phone number or an email', es: 'Indica un teléfono o un correo' }, 'phone'),
  );

const placedOrder = z.object({ number: z.number(), totalMinor: z.number() });

export const menuRoutes = {
  // Not strict: links shared on social media come back with tracking parameters.
  getMenu: route({
    summary: 'Read a store’s public menu',
    method: 'GET',
    path: '/menu/:slug',
    access: 'public',
    input: z.object({
      /** The product that this part of a long menu starts at. */
      startAt: id.optional(),
      preview: text(300).optional(),
    }),
    serves: 'text/html; charset=utf-8',
  }),
  placeOnlineOrder: route({
    summary: 'Order from the public menu',
    method: 'POST',
    path: '/menu/:slug/orders',
    access: 'public',
    input: onlineOrder,
    output: placedOrder,
    creates: true,
  }),
  settleOnlineOrder: route({
    summary: 'Learn whether the online order with this key was placed. If not, it never will be',
    method: 'POST',
    path: '/menu/:slug/outcome',
    access: 'public',
    input: z.strictObject({ key: idempotencyKey }),
    output: z.object({ saved: z.boolean(), order: placedOrder.nullable() }),
  }),
  getMenuPreview: route({
    summary: 'Get a short-lived address that shows a store’s menu even while its ordering is off',
    method: 'GET',
    path: '/stores/:id/menu-preview',
    access: 'catalog.edit',
    record: 'stores',
    input: nothing,
    output: z.object({ previewUrl: z.string() }),
  }),
};
