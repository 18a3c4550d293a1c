/** Text that is already markup. Anything else that goes into `html` is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | number | false | null | Markup | Markup[];

function sourceOf(part: Part | undefined): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (typeof part !== 'string' && typeof part !== 'number') return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const html = (template: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(template.map((source, index) => source.replace(/\s+/g, ' ') + sourceOf(parts[index])).join(''));

/** JSON for a script element, which entities would corrupt and a `<` could end. */
export const embeddedJson = (value: object): Markup => new Markup(JSON.stringify(value).replaceAll('<', '\\u003c'));
