import { basketTotals, changeBasket, priced } from './basket';
import { contactField } from './contact-fields';
import { money, productsById, word } from './data';
import { ignoreEcho } from './double-tap';
import { alertLine, element, iconButton, spread } from './elements';
import { attemptInDoubt, sendOrder, settle, type Refused } from './send-order';
import { closeSheet, openSheet } from './sheet';
import { state, update, type BasketLine, type PlacedOrder } from './state';

export function openConfirmation({ number, totalMinor, isOfAnotherPage }: PlacedOrder): void {
  const back = element('button', { className: 'main', onclick: () => closeSheet(sheet) }, word('backToMenu'));
  const sheet = openSheet(
    word(isOfAnotherPage ? 'placedEarlier' : 'thanks'),
    element('p', { className: 'highlight placed' }, word('orderNumber'), ' ', element('strong', {}, `#${number}`)),
    element('p', {}, word('toPay', { total: money(totalMinor) })),
    back,
  );
  sheet.addEventListener('close', () => update({ placed: undefined }));
}

function lineRow(line: BasketLine, onChange: (problem?: string) => void): HTMLElement {
  const { name, addons, totalMinor } = priced(line);
  const choices = addons.map((addon) => addon.name).join(', ');
  const total = element('p', { className: 'price' }, money(totalMinor));
  return element(
    'li',
    { className: 'row line' },
    element('div', {}, element('h3', {}, name), element('p', { className: 'hint' }, choices), total),
    iconButton('−', word('takeOne', { name }), () => onChange(changeBasket(line, -1))),
    element('strong', {}, String(line.qty)),
    iconButton('+', word('addOne', { name }), () => onChange(changeBasket(line, 1))),
  );
}

const totalRow = (label: string, minor: number, className = 'row') =>
  element('p', { className }, ...spread(label, money(minor)));

function contents(onChange: (problem?: string) => void): HTMLElement[] {
  const { subtotalMinor, taxMinor, totalMinor } = basketTotals();
  return [
    element('ul', {}, ...state.lines.map((line) => lineRow(line, onChange))),
    ...(taxMinor > 0 ? [totalRow(word('subtotal'), subtotalMinor), totalRow(word('tax'), taxMinor)] : []),
    totalRow(word('total'), totalMinor, 'row total'),
  ];
}

/** The message, after the name of the product that it is about. */
function explain({ message, fields = {} }: Refused): string {
  const index = Object.keys(fields)[0]?.match(/^lines\.(\d+)/)?.[1];
  const product = productsById.get(state.lines[Number(index)]?.productId ?? '');
  return product ? `${product.name}: ${message}` : message;
}

/** Refusals that leave the menu as it is shown, so that the basket can be mended or sent again. */
const mendable: Refused['code'][] = ['invalid_input', 'too_few_left', 'too_many_requests', 'too_many_unpaid_orders'];

let isSending = false;
/** Draws the basket's sheet again, while that is open. */
let redraw: ((problem?: string | Refused) => void) | undefined;

export const isBasketLocked = (): boolean => isSending || state.unconfirmed !== undefined;

/** Opens the basket again if need be: a customer who closed it still needs to hear how the order went. */
const report = (problem: string | Refused) => (redraw ?? openBasket)(problem);

/** Finds out what became of an unanswered order, if there is one, and says so. True if it was placed. */
export async function resolveDoubt(): Promise<boolean> {
  const [attempt, wasOfThisBasket] = [attemptInDoubt(), state.unconfirmed !== undefined];
  if (!attempt) return false;
  await settle(attempt);
  if (state.placed) openConfirmation(state.placed);
  else if (wasOfThisBasket) report(word('notPlaced'));
  return state.placed !== undefined;
}

async function place(): Promise<void> {
  isSending = true;
  redraw?.();
  const wasPlacedEarlier = await resolveDoubt();
  const refusal = wasPlacedEarlier ? undefined : await sendOrder();
  isSending = false;
  if (wasPlacedEarlier) return;
  if (refusal) return report(refusal);
  if (state.placed) return openConfirmation(state.placed);
  report('');
  await resolveDoubt();
}

export function openBasket(firstProblem?: string | Refused): void {
  const fields = (['name', 'phone', 'email'] as const).map(contactField);
  const lines = element('div');
  const hint = element('p', { className: 'hint' }, word('contactHint'));
  const editable = element('fieldset', {}, lines, ...fields.map(({ view }) => view), hint);
  const error = alertLine();
  const submit = element('button', { className: 'main' });
  const reload = element(
    'button',
    { type: 'button', className: 'main', onclick: () => location.reload() },
    word('updateMenu'),
  );
  const form = element('form', { noValidate: true }, editable, error, reload, submit);
  const sheet = openSheet(word('basket'), form);

  function step(problem?: string): void {
    if (state.lines.length < lines.querySelectorAll('li').length) ignoreEcho();
    if (state.lines.length === 0) closeSheet(sheet);
    else draw(problem);
  }

  function draw(problem: string | Refused = ''): void {
    const focused = [...lines.querySelectorAll('button')].findIndex((button) => button === document.activeElement);
    lines.replaceChildren(...contents(step));
    lines.querySelectorAll('button')[focused]?.focus();
    const isInDoubt = !isSending && state.unconfirmed !== undefined;
    editable.disabled = submit.disabled = isBasketLocked();
    submit.textContent = word(isSending ? 'sending' : isInDoubt ? 'checking' : 'placeOrder');
    reload.hidden = typeof problem === 'string' || mendable.includes(problem.code);
    submit.hidden = !reload.hidden;
    if (typeof problem === 'string') error.textContent = isInDoubt ? word('unconfirmed') : problem;
    else showRefusal(problem);
  }

  function showRefusal(refusal: Refused): void {
    ignoreEcho();
    for (const { name, showError } of fields) showError(refusal.fields?.[name]);
    const wrongField = fields.find(({ name }) => refusal.fields?.[name]);
    error.textContent = wrongField ? '' : explain(refusal);
    wrongField?.input.focus();
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void place();
  });
  sheet.addEventListener('close', () => redraw === draw && (redraw = undefined));
  redraw = draw;
  draw(firstProblem);
}
