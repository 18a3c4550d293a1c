import { basketTotals, changeBasket, dropUnavailableLines } from './basket';
import { openBasket, openConfirmation } from './basket-sheet';
import { openChoices } from './choices-sheet';
import { money, productsById, word } from './data';
import { alertLine, element, spread } from './elements';
import { state, stateEvents } from './state';

const notice = alertLine();
const basketButton = element('button', { className: 'main row', onclick: openBasket });
basketButton.setAttribute('aria-live', 'polite');
document.body.append(element('footer', {}, notice, basketButton));

function drawBasketButton(): void {
  const count = state.lines.reduce((sum, line) => sum + line.qty, 0);
  const totalMinor = state.unconfirmed?.totalMinor ?? basketTotals().totalMinor;
  basketButton.replaceChildren(...spread(word('viewBasket', { count }), money(totalMinor)));
  basketButton.hidden = count === 0 && !state.unconfirmed;
  notice.textContent = '';
}

function pick(productId = ''): void {
  const product = productsById.get(productId);
  if (!product) return;
  if (state.unconfirmed) openBasket();
  else if (product.addonGroups.length > 0) openChoices(product);
  else notice.textContent = changeBasket({ productId, addonOptionIds: [], qty: 1 }, 1) ?? '';
}

for (const button of document.querySelectorAll<HTMLElement>('[data-product]'))
  button.addEventListener('click', () => pick(button.dataset.product));

const linesWereDropped = dropUnavailableLines();
stateEvents.addEventListener('change', drawBasketButton);
drawBasketButton();
if (state.placed) openConfirmation(state.placed);
else if (state.unconfirmed) openBasket();
else if (linesWereDropped) notice.textContent = word('linesDropped');
