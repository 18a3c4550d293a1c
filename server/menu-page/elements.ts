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
