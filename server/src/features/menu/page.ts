import {
  errorTable,
  formatMoney,
  menuWordings as words,
  fillWording,
  requestOf,
  routes,
  type Language,
  type MenuData,
  type Wording,
} from '@backoffice/core';
import { embeddedJson, html, type Markup } from './html';
import type { MenuEntry, MenuHeading, MenuPart } from './read-menu';

export interface MenuView extends Pick<MenuData, 'slug' | 'language' | 'locale'> {
  startAt: string | undefined;
  /** A pass that has been checked. */
  preview: string | undefined;
}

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
  const { id, name, priceMinor, addonGroups, soldOut } = product;
  const choices = addonGroups.map((group) => `${group.name}: ${group.options.map((option) => option.name).join(', ')}`);
  const label = fillWording(words.add, language, { name });
  const action = soldOut
    ? html`<span class="sold-out">${fillWording(errorTable.sold_out, language)}</span>`
    : html`<button type="button" class="add" data-product="${id}" aria-label="${label}">+</button>`;
  return html`<li class="product">
    ${photoUrl && html`<img src="${photoUrl}" alt="" width="80" height="80" loading="lazy" />`}
    <div>
      <h3>${name}</h3>
      ${choices.length > 0 && html`<p class="hint choices">${choices.join(' · ')}</p>`}
      <p class="price">${formatMoney(priceMinor, currency, locale)}</p>
    </div>
    ${action}
  </li>`;
}

function orderableMenu({ currency }: MenuHeading, part: MenuPart, { slug, language, locale, preview }: MenuView) {
  const { categories, nextProductId } = part;
  const products = part.sections.flatMap(({ entries }) => entries.map(({ product }) => product));
  const data: MenuData = { slug, language, locale, currency, products };
  const firstId = categories[0]?.firstProductId;
  const partUrl = (from?: string) =>
    requestOf(routes.getMenu, { slug, startAt: from === firstId ? undefined : from, preview }).url;
  const links = categories.map(
    ({ id, name, firstProductId }) => html`<a href="${partUrl(firstProductId)}#category-${id}">${name}</a>`,
  );
  const categoryStarts = new Set<unknown>(categories.map(({ firstProductId }) => firstProductId));
  const sections = part.sections.map(
    ({ id, name, entries }) =>
      html`<section id="category-${id}" class="${!categoryStarts.has(entries[0]?.product.id) && 'continued'}">
        <h2>${name}</h2>
        <ul>
          ${entries.map((entry) => productCard(entry, data))}
        </ul>
      </section>`,
  );
  const isTaxed = products.some((product) => product.taxRatePct > 0);
  const toStart = html`<a class="part" rel="first" href="${partUrl()}"
    >${fillWording(words.fromTheStart, language)}</a
  >`;
  const toNext = html`<a class="part" rel="next" href="${partUrl(nextProductId)}"
    >${fillWording(words.more, language)}</a
  >`;
  return html`${links.length > 1 && html`<nav aria-label="${fillWording(words.categories, language)}">${links}</nav>`}
    <main>
      <p class="highlight">
        ${fillWording(words.payOnPickup, language)} ${isTaxed && fillWording(words.beforeTax, language)}
        <noscript>${fillWording(words.needsScript, language)}</noscript>
      </p>
      ${products[0]?.id !== firstId && toStart} ${sections} ${nextProductId !== undefined && toNext}
    </main>
    <script type="application/json" id="menu-data">
      ${embeddedJson(data)}
    </script>
    <script src="/menu-page/menu.js"></script>`;
}

function contentOf(heading: MenuHeading, part: MenuPart | undefined, view: MenuView): Markup {
  if (!part) return notice(view.language, errorTable.ordering_off, words.closedHint);
  if (part.sections.length === 0) return notice(view.language, words.emptyMenu, words.emptyMenuHint);
  return orderableMenu(heading, part, view);
}

/** Without a part, the page says that the store takes no online orders. */
export const menuPage = (heading: MenuHeading, part: MenuPart | undefined, view: MenuView): string =>
  page(
    view.language,
    `${heading.brandName} · ${heading.storeName}`,
    html`<header class="band">
        <h1>${heading.brandName}</h1>
        <p>${heading.storeName}${heading.address && ` · ${heading.address}`}</p>
      </header>
      ${contentOf(heading, part, view)}`,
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
