import {
  formatMoney,
  menuWordings,
  fillWording,
  type MenuData,
  type MenuWord,
  type WordingValues,
} from '@backoffice/core';

export const menu = JSON.parse(document.querySelector('#menu-data')?.textContent ?? '') as MenuData;

export const productsById = new Map(menu.products.map((product) => [product.id, product]));

export const word = (key: MenuWord, values?: WordingValues): string =>
  fillWording(menuWordings[key], menu.language, values);

export const money = (minor: number): string => formatMoney(minor, menu.currency, menu.locale);
