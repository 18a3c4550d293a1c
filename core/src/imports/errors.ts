import type { ErrorTable } from '../contract/errors';

export const importsErrors = {
  file_too_large: {
    status: 413,
    en: 'A file can be at most 10 MB. Split it, and import each part',
    es: 'Un archivo puede ocupar como máximo 10 MB. Divídelo e importa cada parte',
  },
  sheet_too_large: {
    status: 413,
    en: 'A file can have at most 50,000 rows and 2,000 columns. Split it, and import each part',
    es: 'Un archivo puede tener como máximo 50 000 filas y 2000 columnas. Divídelo e importa cada parte',
  },
  workbook_too_large: {
    status: 413,
    en: 'An xlsx file can unpack to at most 50 MB. Save its sheet as CSV',
    es: 'Un archivo xlsx puede ocupar como máximo 50 MB descomprimido. Guarda su hoja como CSV',
  },
  file_unreadable: {
    status: 400,
    en: 'This is not a readable CSV or xlsx file. Save it as one of those, without a password',
    es: 'No es un archivo CSV o xlsx legible. Guárdalo en uno de esos formatos, sin contraseña',
  },
  file_quote_unclosed: {
    status: 400,
    en: 'A quotation mark in row {{row}} is never closed',
    es: 'Unas comillas de la fila {{row}} no se cierran',
  },
  file_has_no_rows: {
    status: 400,
    en: 'This file has no rows to import',
    es: 'Este archivo no tiene filas que importar',
  },
  file_headings_missing: {
    status: 400,
    en: 'No row of headings was found. Put one above the rows, such as: {{headings}}',
    es: 'No se encontró la fila de encabezados. Pon una encima de las filas, por ejemplo: {{headings}}',
  },
  file_heading_repeated: {
    status: 400,
    en: 'The columns “{{first}}” and “{{second}}” mean the same. Rename or remove one',
    es: 'Las columnas «{{first}}» y «{{second}}» significan lo mismo. Cambia el nombre de una o quítala',
  },
  import_changed: {
    status: 409,
    en: 'Something has changed since the file was checked, so nothing was imported. Check it again',
    es: 'Algo ha cambiado desde que se revisó el archivo y no se importó nada. Revísalo de nuevo',
  },
} satisfies ErrorTable;
