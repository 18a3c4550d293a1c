import type { ErrorBody } from '@backoffice/core';
import { basketTotals, changeBasket, priced } from './basket';
import { contactField } from './contact-fields';
import { money, productsById, word } from './data';
import { alertLine, element, iconButton, openSheet, spread } from './elements';
import { sendOrder } from './send-order';
import { state, update, type BasketLine, type PlacedOrder } from './state';

export function openConfirmation({ number, totalMinor }: PlacedOrder): void {
  const back = element('button', { className: 'main', onclick: () => sheet.close() }, word('backToMenu'));
  const sheet = openSheet(
    word('thanks'),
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
    totalRow(word('total'), state.unconfirmed?.totalMinor ?? totalMinor, 'row total'),
  ];
}

/** The message, after the name of the product that it is about. */
function explain({ message, fields = {} }: ErrorBody['error']): string {
  const index = Object.keys(fields)[0]?.match(/^lines\.(\d+)/)?.[1];
  const product = productsById.get(state.lines[Number(index)]?.productId ?? '');
  return product ? `${product.name}: ${message}` : message;
}

export function openBasket(): void {
  const fields = (['name', 'phone', 'email'] as const).map(contactField);
  const lines = element('div');
  const hint = element('p', { className: 'hint' }, word('contactHint'));
  const editable = element('fieldset', {}, lines, ...fields.map(({ view }) => view), hint);
  const error = alertLine();
  const submit = element('button', { className: 'main' });
  const reload = element(
    'button',
    { type: 'button', className: 'main', hidden: true, onclick: () => location.reload() },
    word('updateMenu'),
  );
  const form = element('form', { noValidate: true }, editable, error, reload, submit);
  const sheet = openSheet(word('basket'), form);

  function draw(problem = ''): void {
    if (state.lines.length === 0 && !state.unconfirmed) return sheet.close();
    const focused = [...lines.querySelectorAll('button')].findIndex((button) => button === document.activeElement);
    lines.replaceChildren(...contents(draw));
    lines.querySelectorAll('button')[focused]?.focus();
    editable.disabled = state.unconfirmed !== undefined;
    error.textContent = state.unconfirmed ? word('unconfirmed') : problem;
    submit.textContent = word(state.unconfirmed ? 'tryAgain' : 'placeOrder');
    submit.disabled = false;
  }

  async function place(): Promise<void> {
    editable.disabled = submit.disabled = true;
    error.textContent = '';
    submit.textContent = word('sending');
    const refusal = await sendOrder();
    if (state.placed) {
      sheet.close();
      return openConfirmation(state.placed);
    }
    // Closed while sending: the customer still needs to hear how it went.
    if (!sheet.open) {
      document.body.append(sheet);
      sheet.showModal();
    }
    for (const { name, showError } of fields) showError(refusal?.fields?.[name]);
    const wrongField = fields.find(({ name }) => refusal?.fields?.[name]);
    draw(refusal && !wrongField ? explain(refusal) : '');
    wrongField?.input.focus();
    submit.hidden = Boolean(refusal && !wrongField && refusal.code !== 'too_many_requests');
    reload.hidden = !submit.hidden;
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void place();
  });
  draw();
}
