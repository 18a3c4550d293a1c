import { fillWording, type ImportRemark, type Language, type Wording, type WordingValues } from '@backoffice/core';

// No wording quotes a cell: a reply is kept under its idempotency key, and must hold no customer's details.
const wordings = {
  invalid: { en: '{{reason}}', es: '{{reason}}' },
  not_yes_or_no: { en: 'Write yes or no', es: 'Escribe sí o no' },
  too_many_cells: {
    en: 'This row has more cells than there are headings. Put quotation marks around a value that holds the separator',
    es: 'Esta fila tiene más celdas que encabezados. Pon entre comillas el valor que contenga el separador',
  },
  spreadsheet_error: { en: 'This cell holds a formula’s error', es: 'Esta celda contiene el error de una fórmula' },
  name_missing: { en: 'This row is new, so it needs a name', es: 'Esta fila es nueva y necesita un nombre' },
  price_missing: { en: 'This product is new, so it needs a price', es: 'Este producto es nuevo y necesita un precio' },
  tax_ambiguous: {
    en: 'This could be {{rate}}% or {{scaled}}%. Write it with a % sign',
    es: 'Puede ser {{rate}} % o {{scaled}} %. Escríbelo con el signo %',
  },
  unit_unknown: { en: 'Use pcs, g, kg, ml or l', es: 'Usa uds, g, kg, ml o l' },
  unit_differs: { en: 'This item is kept in {{unit}}', es: 'Este artículo se lleva en {{unit}}' },
  cost_per_differs: {
    en: 'This item’s cost is for {{costPer}} {{unit}}',
    es: 'El costo de este artículo es por {{costPer}} {{unit}}',
  },
  name_taken: { en: 'Another item has this name', es: 'Otro artículo tiene este nombre' },
  several_matches: {
    en: 'Several saved records match this. Export them, and keep the ID column to tell them apart',
    es: 'Coincide con varios registros guardados. Expórtalos y conserva la columna ID para distinguirlos',
  },
  repeated: {
    en: 'Row {{row}} has the same. Remove one of them, or make them differ',
    es: 'La fila {{row}} tiene lo mismo. Quita una de las dos o haz que sean distintas',
  },
  forbidden: {
    en: 'This change needs a right that you lack here: {{right}}',
    es: 'Este cambio necesita un permiso que no tienes aquí: {{right}}',
  },
  store_unchosen: {
    en: 'This file has figures for several stores. Choose the one to read',
    es: 'Este archivo tiene datos de varias tiendas. Elige cuál leer',
  },
  code_rounded: {
    en: 'A spreadsheet has rounded this code, so it was left out. Format the column as text, and type it again',
    es: 'Una hoja de cálculo redondeó este código y se omitió. Da formato de texto a la columna y escríbelo de nuevo',
  },
  number_rounded: { en: 'Rounded to {{decimals}} decimals', es: 'Redondeado a {{decimals}} decimales' },
  price_inexact: {
    en: 'No price before tax gives this exactly. With tax it comes to {{price}}',
    es: 'Ningún precio sin impuestos da exactamente este. Con impuestos queda en {{price}}',
  },
  open_price: {
    en: 'An open price cannot be sold here, so a new product gets the price 0 and is not for sale',
    es: 'Aquí no se vende con precio abierto, así que un producto nuevo queda con precio 0 y fuera de venta',
  },
  name_shortened: { en: 'Shortened to 80 characters', es: 'Acortado a 80 caracteres' },
  sold_by_weight: {
    en: 'Selling by weight was left out: it sells by the unit',
    es: 'Se omitió la venta por peso: se vende por unidades',
  },
  components: {
    en: 'Its components were left out. Add them as a recipe',
    es: 'Se omitieron sus componentes. Añádelos como receta',
  },
  modifiers: {
    en: 'Its modifiers were left out. Add them as add-ons',
    es: 'Se omitieron sus modificadores. Añádelos como extras',
  },
  has_recipe: {
    en: 'This product takes its stock by a recipe, so the level was left out',
    es: 'Este producto descuenta stock por su receta, así que se omitió la cantidad',
  },
  archived: {
    en: 'This item is archived here, so it was left as it is',
    es: 'Este artículo está archivado aquí, así que se deja como está',
  },
  costs_hidden: {
    en: 'Costs were left out, since you may not see them here',
    es: 'Se omitieron los costos porque no puedes verlos aquí',
  },
  only_when_new: {
    en: 'Left as it is: a file sets this only on a new customer',
    es: 'Se deja como está: un archivo solo lo fija en un cliente nuevo',
  },
  total_row: { en: 'This row of totals was left out', es: 'Se omitió esta fila de totales' },
  other_sheets: { en: 'These sheets were not read: {{sheets}}', es: 'No se leyeron estas hojas: {{sheets}}' },
} satisfies Record<string, Wording>;
export type RemarkCode = keyof typeof wordings;

/** What was found in a row, or in the file as a whole. A problem keeps its row out, and a note does not. */
export class Remarks<Field extends string = string> {
  constructor(
    readonly row: number,
    private readonly sheet: { language: Language; headingOf: (field: Field) => string | null },
    readonly problems: ImportRemark[] = [],
    readonly notes: ImportRemark[] = [],
  ) {}

  private remark(about: Field | { heading: string } | null, code: RemarkCode, values?: WordingValues): ImportRemark {
    const column = typeof about === 'string' ? this.sheet.headingOf(about) : (about?.heading ?? null);
    return { row: this.row, column, code, cause: fillWording(wordings[code], this.sheet.language, values) };
  }

  problem(...remark: Parameters<Remarks<Field>['remark']>): undefined {
    this.problems.push(this.remark(...remark));
  }

  note(...remark: Parameters<Remarks<Field>['remark']>): undefined {
    this.notes.push(this.remark(...remark));
  }

  get isSound(): boolean {
    return this.problems.length === 0;
  }

  /** A transaction may run again, so each run adds to a copy. */
  copy(): Remarks<Field> {
    return new Remarks(this.row, this.sheet, [...this.problems], [...this.notes]);
  }
}
