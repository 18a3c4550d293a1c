import type { RouteOutput, routes } from '@backoffice/core';
import { menu } from './data';

export interface BasketLine {
  productId: string;
  addonOptionIds: string[];
  qty: number;
}

export type Contact = Record<'name' | 'phone' | 'email', string>;
export type PlacedOrder = RouteOutput<typeof routes.placeOnlineOrder> & { isOfAnotherPage?: boolean };

/** An order that was sent and may have arrived. */
export interface Attempt {
  key: string;
  sentAt: number;
}

export interface State {
  lines: BasketLine[];
  contact: Contact;
  /** Until the server says what became of it, the basket cannot be changed or sent. */
  unconfirmed?: Attempt;
  placed?: PlacedOrder;
}

type Shelf = 'sessionStorage' | 'localStorage';

const storageKey = `basket ${menu.slug}`;

// A browser that blocks storage throws on any use of it. The basket then lasts as long as the page.
export function readShelf(shelf: Shelf): Partial<State> {
  try {
    return JSON.parse(window[shelf].getItem(storageKey) ?? '{}') as Partial<State>;
  } catch {
    return {};
  }
}

export function writeShelf(shelf: Shelf, contents: Partial<State>): void {
  try {
    window[shelf].setItem(storageKey, JSON.stringify(contents));
  } catch {
    // As above.
  }
}

export const state: State = { lines: [], contact: { name: '', phone: '', email: '' }, ...readShelf('sessionStorage') };
export const stateEvents = new EventTarget();

export function update(changes: Partial<State>): void {
  Object.assign(state, changes);
  writeShelf('sessionStorage', state);
  stateEvents.dispatchEvent(new Event('change'));
}
