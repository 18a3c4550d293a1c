import type { Language, Wording } from '../text/language';

export interface MenuOption {
  id: string;
  name: string;
  priceDeltaMinor: number;
}

export interface MenuGroup {
  name: string;
  minChoices: number;
  maxChoices: number;
  options: MenuOption[];
}

/** All that the public may know of a product: nothing of its recipe, items or costs. */
export interface MenuProduct {
  id: string;
  name: string;
  priceMinor: number;
  taxRatePct: number;
  soldOut: boolean;
  addonGroups: MenuGroup[];
}

/** What each part of the menu hands to the page's script. */
export interface MenuData {
  slug: string;
  language: Language;
  locale: string;
  currency: string;
  products: MenuProduct[];
}

export const menuWordings = {
  unknownMenu: { en: 'We can’t find this menu', es: 'No encontramos este menú' },
  unknownMenuHint: {
    en: 'Check the address, or ask the shop for its link.',
    es: 'Revisa la dirección o pide el enlace a la tienda.',
  },
  unavailable: { en: 'The menu can’t be shown right now', es: 'No se puede mostrar el menú ahora' },
  unavailableHint: { en: 'Try again in a moment.', es: 'Inténtalo en un momento.' },
  closedHint: { en: 'Please order in the store, or come back later.', es: 'Pide en la tienda o vuelve más tarde.' },
  emptyMenu: { en: 'Nothing on the menu yet', es: 'Aún no hay nada en el menú' },
  emptyMenuHint: { en: 'Please come back later.', es: 'Vuelve más tarde.' },
  needsScript: { en: 'Turn on JavaScript to order.', es: 'Activa JavaScript para hacer un pedido.' },
  categories: { en: 'Categories', es: 'Categorías' },
  more: { en: 'Show more', es: 'Ver más' },
  fromTheStart: { en: 'Go to the start of the menu', es: 'Ir al inicio del menú' },
  payOnPickup: { en: 'Order here and pay when you pick up.', es: 'Pide aquí y paga al recoger.' },
  beforeTax: { en: 'Prices are before tax.', es: 'Los precios no incluyen impuestos.' },
  add: { en: 'Add {{name}}', es: 'Añadir {{name}}' },
  takeOne: { en: 'Remove one {{name}}', es: 'Quitar una unidad de {{name}}' },
  addOne: { en: 'Add one more {{name}}', es: 'Añadir otra unidad de {{name}}' },
  addToBasket: { en: 'Add to basket', es: 'Añadir a la cesta' },
  chooseExactly: { en: 'Choose {{max}}', es: 'Elige {{max}}' },
  chooseUpTo: { en: 'Optional, up to {{max}}', es: 'Opcional, hasta {{max}}' },
  chooseBetween: { en: 'Choose {{min}} to {{max}}', es: 'Elige de {{min}} a {{max}}' },
  chooseAtLeast: { en: 'Choose at least {{min}}', es: 'Elige al menos {{min}}' },
  basketFull: {
    en: 'An online order holds up to {{lines}} different items, {{qty}} of each and {{units}} in all',
    es: 'Un pedido en línea admite hasta {{lines}} artículos distintos, {{qty}} de cada uno y {{units}} en total',
  },
  close: { en: 'Close', es: 'Cerrar' },
  viewBasket: { en: 'View basket ({{count}})', es: 'Ver cesta ({{count}})' },
  basketWaits: { en: 'Your basket is waiting for a connection…', es: 'Tu cesta espera a que haya conexión…' },
  basket: { en: 'Your basket', es: 'Tu cesta' },
  subtotal: { en: 'Subtotal', es: 'Subtotal' },
  tax: { en: 'Tax', es: 'Impuestos' },
  total: { en: 'Total', es: 'Total' },
  name: { en: 'Name', es: 'Nombre' },
  phone: { en: 'Phone', es: 'Teléfono' },
  email: { en: 'Email', es: 'Correo' },
  contactHint: {
    en: 'Give a phone number or an email. The shop keeps these details with your orders.',
    es: 'Indica un teléfono o un correo. La tienda guarda estos datos con tus pedidos.',
  },
  placeOrder: { en: 'Place order', es: 'Hacer pedido' },
  sending: { en: 'Sending…', es: 'Enviando…' },
  unconfirmed: {
    en: 'We couldn’t confirm your order yet. We’ll keep checking, so please don’t order it again.',
    es: 'Aún no pudimos confirmar tu pedido. Seguiremos comprobándolo: no lo repitas.',
  },
  checking: { en: 'Checking…', es: 'Comprobando…' },
  notPlaced: {
    en: 'Your order was not placed. You can send it again.',
    es: 'Tu pedido no se realizó. Puedes enviarlo de nuevo.',
  },
  placedEarlier: { en: 'Your earlier order was placed', es: 'Tu pedido anterior se realizó' },
  updateMenu: { en: 'Update the menu', es: 'Actualizar el menú' },
  linesDropped: {
    en: 'The menu has changed, so some items have left your basket',
    es: 'El menú ha cambiado y algunos artículos han salido de tu cesta',
  },
  thanks: { en: 'Thank you', es: 'Gracias' },
  orderNumber: { en: 'Your order number is', es: 'Tu número de pedido es' },
  toPay: { en: 'Pay {{total}} when you pick it up.', es: 'Paga {{total}} al recogerlo.' },
  backToMenu: { en: 'Back to the menu', es: 'Volver al menú' },
} satisfies Record<string, Wording>;

export type MenuWord = keyof typeof menuWordings;
