import { word } from './data';

type Child = Node | string | false;

/** Strings become text nodes, so nothing that anyone typed is read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children.filter((child) => child !== false));
  return created;
}

export function iconButton(symbol: string, label: string, onclick: () => void): HTMLButtonElement {
  const button = element('button', { type: 'button', className: 'round', onclick }, symbol);
  button.setAttribute('aria-label', label);
  return button;
}

/** Read out whenever its text is set. */
export function alertLine(): HTMLParagraphElement {
  const line = element('p', { className: 'error' });
  line.setAttribute('role', 'alert');
  return line;
}

export const spread = (...children: Child[]): HTMLElement[] => children.map((child) => element('span', {}, child));

/** A bottom sheet that lasts until it is closed. */
export function openSheet(title: string, ...children: Child[]): HTMLDialogElement {
  const close = () => sheet.close();
  const heading = element('div', { className: 'row' }, element('h2', {}, title), iconButton('×', word('close'), close));
  const sheet = element('dialog', {}, element('div', { className: 'sheet' }, heading, ...children));
  sheet.setAttribute('aria-label', title);
  sheet.addEventListener('close', () => sheet.remove());
  // Only the backdrop belongs to the dialog itself.
  sheet.addEventListener('click', ({ target }) => target === sheet && close());
  document.body.append(sheet);
  sheet.showModal();
  return sheet;
}
