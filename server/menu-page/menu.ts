import { unitsIn } from '@backoffice/core';
import { basketTotals, changeBasket, dropUnavailableLines } from './basket';
import { isBasketLocked, openBasket, openConfirmation, resolveDoubt } from './basket-sheet';
import { openChoices } from './choices-sheet';
import { money, productsById, word } from './data';
import { ignoreEcho } from './double-tap';
import { alertLine, element, spread } from './elements';
import { appendPartsOnScroll, loadProducts, scrollToLoadedCategories } from './parts';
import { state, stateEvents } from './state';

const LOAD_AGAIN_MS = 3000;

const notice = alertLine();
const basketButton = element('button', { className: 'main row', hidden: true, onclick: () => openBasket() });
basketButton.setAttribute('aria-live', 'polite');
const footer = element('footer', {}, notice, basketButton);

function drawBasketButton(): void {
  const count = unitsIn(state.lines);
  basketButton.replaceChildren(...spread(word('viewBasket', { count }), money(basketTotals().totalMinor)));
  // It may appear over the product that is being tapped.
  if (basketButton.hidden) ignoreEcho(footer);
  basketButton.hidden = count === 0 && !state.unconfirmed;
  notice.textContent = '';
}

function pick(productId = ''): void {
  const product = productsById.get(productId);
  if (!product) return;
  if (isBasketLocked()) openBasket();
  else if (product.addonGroups.length > 0) openChoices(product);
  else notice.textContent = changeBasket({ productId, addonOptionIds: [], qty: 1 }, 1) ?? '';
}

function takeOrders(): void {
  const linesWereDropped = dropUnavailableLines();
  stateEvents.addEventListener('change', drawBasketButton);
  drawBasketButton();
  addEventListener('click', ({ target }) => target instanceof HTMLElement && pick(target.dataset.product));
  if (state.placed) return openConfirmation(state.placed);
  if (state.unconfirmed) openBasket();
  else if (linesWereDropped) notice.textContent = word('linesDropped');
  void resolveDoubt();
}

/** A stored basket cannot be priced until its products are known. */
function start(): void {
  loadProducts(state.lines.map(({ productId }) => productId)).then(takeOrders, () => {
    notice.textContent = word('basketWaits');
    setTimeout(start, LOAD_AGAIN_MS);
  });
}

document.body.append(footer);
// A page that Back brings out of the browser's memory would hold a basket from before the other parts were visited.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
appendPartsOnScroll();
scrollToLoadedCategories();
start();
