import type { RouteOutput, routes } from '@backoffice/core';
import { menu } from './data';

export interface BasketLine {
  productId: string;
  addonOptionIds: string[];
  qty: number;
}

export type Contact = Record<'name' | 'phone' | 'email', string>;
export type PlacedOrder = RouteOutput<typeof routes.placeOnlineOrder>;

export interface State {
  lines: BasketLine[];
  contact: Contact;
  /** An order that was sent and may have arrived. Until the server says, it can only be sent again as it is. */
  unconfirmed?: { key: string; body: string; totalMinor: number };
  placed?: PlacedOrder;
}

const storageKey = `basket ${menu.slug}`;

// A browser that blocks storage throws on any use of it. The basket then lasts as long as the page.
function stored(): Partial<State> {
  try {
    return JSON.parse(sessionStorage.getItem(storageKey) ?? '{}') as Partial<State>;
  } catch {
    return {};
  }
}

export const state: State = { lines: [], contact: { name: '', phone: '', email: '' }, ...stored() };
export const stateEvents = new EventTarget();

export function update(changes: Partial<State>): void {
  Object.assign(state, changes);
  try {
    sessionStorage.setItem(storageKey, JSON.stringify(state));
  } catch {
    // As above.
  }
  stateEvents.dispatchEvent(new Event('change'));
}
