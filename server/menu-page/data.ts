import {
  formatMoney,
  menuWordings,
  fillWording,
  type MenuData,
  type MenuProduct,
  type MenuWord,
  type WordingValues,
} from '@backoffice/core';

const dataOf = (part: Document) =>
  JSON.parse(part.querySelector('#menu-data')?.textContent ?? '{}') as Partial<MenuData>;

export const menu = dataOf(document) as MenuData;

export const productsById = new Map<string, MenuProduct>();

/** A product stays as it was first read, so that the basket's price is the one on its card. */
export function learnProducts(part: Document): void {
  for (const product of dataOf(part).products ?? [])
    if (!productsById.has(product.id)) productsById.set(product.id, product);
}
learnProducts(document);

export const word = (key: MenuWord, values?: WordingValues): string =>
  fillWording(menuWordings[key], menu.language, values);

export const money = (minor: number): string => formatMoney(minor, menu.currency, menu.locale);
