import { word } from './data';
import { alertLine, element } from './elements';
import { state, update, type Contact } from './state';

const inputs = {
  name: { type: 'text', autocomplete: 'name' },
  phone: { type: 'tel', autocomplete: 'tel' },
  email: { type: 'email', autocomplete: 'email' },
} as const;

export function contactField(name: keyof Contact) {
  const error = Object.assign(alertLine(), { id: `${name}-error` });
  const input = element('input', { ...inputs[name], name, value: state.contact[name] });
  input.setAttribute('aria-describedby', error.id);

  function showError(message = ''): void {
    error.textContent = message;
    input.setAttribute('aria-invalid', String(message !== ''));
  }
  input.addEventListener('input', () => {
    update({ contact: { ...state.contact, [name]: input.value } });
    showError();
  });
  return {
    name,
    input,
    showError,
    view: element('div', {}, element('label', { className: 'field' }, word(name), input), error),
  };
}
