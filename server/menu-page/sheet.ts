import { word } from './data';
import { ignoreEcho } from './double-tap';
import { element, iconButton } from './elements';

// An open sheet has an entry of its own in the history, so that Back closes it and stays on the menu.
const SHEET_ENTRY = 'sheet';

let isGoingBack = false;

const openDialog = () => document.querySelector<HTMLDialogElement>('dialog[open]');

function matchHistory(): void {
  const hasEntry = history.state === SHEET_ENTRY;
  if (isGoingBack || hasEntry === Boolean(openDialog())) return;
  isGoingBack = hasEntry;
  if (hasEntry) history.back();
  else history.pushState(SHEET_ENTRY, '');
}

addEventListener('popstate', () => {
  if (!isGoingBack) openDialog()?.close();
  isGoingBack = false;
  matchHistory();
});

export function closeSheet(sheet: HTMLDialogElement): void {
  ignoreEcho();
  sheet.close();
}

/** A bottom sheet, in place of any other. It lasts until it is closed. */
export function openSheet(title: string, ...children: Node[]): HTMLDialogElement {
  openDialog()?.close();
  const close = () => closeSheet(sheet);
  const heading = element('div', { className: 'row' }, element('h2', {}, title), iconButton('×', word('close'), close));
  const sheet = element('dialog', {}, element('div', { className: 'sheet' }, heading, ...children));
  sheet.setAttribute('aria-label', title);
  sheet.addEventListener('close', () => {
    sheet.remove();
    matchHistory();
  });
  // Only the backdrop belongs to the dialog itself.
  sheet.addEventListener('click', ({ target }) => target === sheet && close());
  document.body.append(sheet);
  sheet.showModal();
  ignoreEcho();
  matchHistory();
  return sheet;
}
