import { z } from 'zod';
import { amount, clearable, email, name, phone } from '../contract/fields';
import { limits } from '../contract/limits';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { orderedLine } from '../orders/contract';

const onlineOrder = z
  .strictObject({
    name,
    phone: clearable(phone),
    email: clearable(email),
    lines: z
      .array(orderedLine.extend({ qty: z.int().min(1).max(limits.publicLineQuantity) }))
      .min(1)
      .max(limits.publicOrderLines),
    /** The total that the customer saw. The order is refused if it would cost anything else. */
    expectedTotalMinor: amount.optional(),
  })
  .refine(
    (order) => Boolean(order.phone ?? order.email),
    problem({ en: 'Give a phone number or an email', es: 'Indica un teléfono o un correo' }, 'phone'),
  );

export const menuRoutes = {
  // Not strict: links shared on social media come back with tracking parameters.
  getMenu: route({
    summary: 'Read a store’s public menu',
    method: 'GET',
    path: '/menu/:slug',
    access: 'public',
    input: z.object({}),
    serves: 'text/html; charset=utf-8',
  }),
  placeOnlineOrder: route({
    summary: 'Order from the public menu',
    method: 'POST',
    path: '/menu/:slug/orders',
    access: 'public',
    input: onlineOrder,
    output: z.object({ number: z.number(), totalMinor: z.number() }),
    creates: true,
  }),
};
