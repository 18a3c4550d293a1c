// A spreadsheet would run text that starts like a formula, and turn a code with leading zeros or many digits into
// another number. An apostrophe before it keeps it text. Text that has one there already gets a second.
const AT_RISK = /^'*([=+\-@\t\r＝＋－＠]|(0\d+|\d{12,}|[\d.,]+e[+-]?\d+)$)|^'+\d+$/i;
export const FORMULA_ERROR = /^#(n\/[ad]|[¡¿]?(ref|value|valor|div\/0|name|nombre|num|null|nulo)[!?])$/i;

const isAtRisk = (text: string) => AT_RISK.test(text) || FORMULA_ERROR.test(text.replace(/^'+/, ''));

export const guardText = (text: string): string => (isAtRisk(text) ? `'${text}` : text);

export const unguardText = (cell: string): string => (cell.startsWith("'") && isAtRisk(cell) ? cell.slice(1) : cell);
