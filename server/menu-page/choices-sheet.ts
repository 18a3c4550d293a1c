import type { MenuGroup, MenuProduct } from '@backoffice/core';
import { changeBasket, priced, problemWith } from './basket';
import { money, word } from './data';
import { ignoreEcho } from './double-tap';
import { alertLine, element, spread } from './elements';
import { closeSheet, openSheet } from './sheet';

function ruleOf({ minChoices: min, maxChoices: max }: MenuGroup): string {
  return word(min === max ? 'chooseExactly' : min === 0 ? 'chooseUpTo' : 'chooseBetween', { min, max });
}

const deltaText = (minor: number) => (minor === 0 ? '' : `${minor > 0 ? '+' : ''}${money(minor)}`);

function groupPicker(group: MenuGroup, index: number) {
  const { minChoices, maxChoices } = group;
  const type = minChoices === 1 && maxChoices === 1 ? 'radio' : 'checkbox';
  const error = alertLine();
  const choices = group.options.map((option) => ({
    option,
    input: element('input', { type, name: `group-${index}`, checked: minChoices === group.options.length }),
  }));
  const chosenIds = () => choices.filter(({ input }) => input.checked).map(({ option }) => option.id);

  const fieldset = element(
    'fieldset',
    {},
    element('legend', {}, group.name, element('span', { className: 'hint' }, ruleOf(group))),
    ...choices.map(({ option, input }) =>
      element('label', { className: 'row choice' }, input, ...spread(option.name, deltaText(option.priceDeltaMinor))),
    ),
    error,
  );
  fieldset.addEventListener('change', ({ target }) => {
    error.textContent = '';
    for (const { input } of choices) {
      if (input === target && input.parentElement) ignoreEcho(input.parentElement);
      if (maxChoices === 1) input.checked &&= input === target;
      else input.disabled = !input.checked && chosenIds().length >= maxChoices;
    }
  });

  function lacksChoices(): boolean {
    if (chosenIds().length >= minChoices) return false;
    error.textContent = word('chooseAtLeast', { min: minChoices });
    choices[0]?.input.focus();
    return true;
  }
  return { fieldset, chosenIds, lacksChoices };
}

export function openChoices(product: MenuProduct): void {
  const pickers = product.addonGroups.map(groupPicker);
  const chosenLine = () => ({
    productId: product.id,
    addonOptionIds: pickers.flatMap((picker) => picker.chosenIds()),
    qty: 1,
  });
  const error = alertLine();
  const submit = element('button', { className: 'main row' });
  function showPrice(): void {
    const line = chosenLine();
    submit.replaceChildren(...spread(word('addToBasket'), !problemWith([line]) && money(priced(line).totalMinor)));
    error.textContent = '';
  }
  showPrice();

  const form = element('form', { onchange: showPrice }, ...pickers.map(({ fieldset }) => fieldset), error, submit);
  const sheet = openSheet(product.name, form);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    if (pickers.some((picker) => picker.lacksChoices())) return;
    const problem = changeBasket(chosenLine(), 1);
    if (problem) error.textContent = problem;
    else closeSheet(sheet);
  });
}
