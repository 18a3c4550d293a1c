import {
  errorTable,
  formatMoney,
  menuWordings as words,
  fillWording,
  type Language,
  type MenuData,
  type Wording,
} from '@backoffice/core';
import { embeddedJson, html, type Markup } from './html';
import type { Menu, MenuEntry } from './read-menu';

type Reader = Pick<MenuData, 'slug' | 'language' | 'locale'>;

const page = (language: Language, title: string, body: Markup): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="theme-color" content="#C52C1B" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/menu-page/menu.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;

const notice = (language: Language, title: Wording, hint: Wording) =>
  html`<main class="notice">
    <h2>${fillWording(title, language)}</h2>
    <p>${fillWording(hint, language)}</p>
  </main>`;

function productCard({ product, photoUrl }: MenuEntry, { language, locale, currency }: MenuData): Markup {
  const { id, name, priceMinor, addonGroups } = product;
  const choices = addonGroups.map((group) => `${group.name}: ${group.options.map((option) => option.name).join(', ')}`);
  return html`<li class="product">
    ${photoUrl && html`<img src="${photoUrl}" alt="" width="80" height="80" loading="lazy" />`}
    <div>
      <h3>${name}</h3>
      ${choices.length > 0 && html`<p class="hint choices">${choices.join(' · ')}</p>`}
      <p class="price">${formatMoney(priceMinor, currency, locale)}</p>
    </div>
    <button type="button" class="add" data-product="${id}" aria-label="${fillWording(words.add, language, { name })}">
      +
    </button>
  </li>`;
}

function orderableMenu({ categories, currency }: Menu, reader: Reader): Markup {
  const { language } = reader;
  const products = categories.flatMap(({ entries }) => entries.map(({ product }) => product));
  const data: MenuData = { ...reader, currency, products };
  const links = categories.map(({ name }, index) => html`<a href="#category-${index}">${name}</a>`);
  const sections = categories.map(
    ({ name, entries }, index) =>
      html`<section id="category-${index}">
        <h2>${name}</h2>
        <ul>
          ${entries.map((entry) => productCard(entry, data))}
        </ul>
      </section>`,
  );
  const isTaxed = products.some((product) => product.taxRatePct > 0);
  return html`${links.length > 1 && html`<nav aria-label="${fillWording(words.categories, language)}">${links}</nav>`}
    <main>
      <p class="highlight">
        ${fillWording(words.payOnPickup, language)} ${isTaxed && fillWording(words.beforeTax, language)}
        <noscript>${fillWording(words.needsScript, language)}</noscript>
      </p>
      ${sections}
    </main>
    <script type="application/json" id="menu-data">
      ${embeddedJson(data)}
    </script>
    <script src="/menu-page/menu.js"></script>`;
}

function contentOf(menu: Menu, reader: Reader): Markup {
  if (!menu.takesOrders) return notice(reader.language, errorTable.ordering_off, words.closedHint);
  if (menu.categories.length === 0) return notice(reader.language, words.emptyMenu, words.emptyMenuHint);
  return orderableMenu(menu, reader);
}

export const menuPage = (menu: Menu, reader: Reader): string =>
  page(
    reader.language,
    `${menu.brandName} · ${menu.storeName}`,
    html`<header class="band">
        <h1>${menu.brandName}</h1>
        <p>${menu.storeName}${menu.address && ` · ${menu.address}`}</p>
      </header>
      ${contentOf(menu, reader)}`,
  );

export const noticePage = (notice: 'unknownMenu' | 'unavailable', language: Language): string =>
  page(
    language,
    fillWording(words[notice], language),
    html`<main class="notice">
      <h1>${fillWording(words[notice], language)}</h1>
      <p>${fillWording(words[`${notice}Hint`], language)}</p>
    </main>`,
  );
