import { palette } from '@/theme';
import type { ReportRow, ReportTable } from '../use-report-tables';

interface Page {
  language: string;
  title: string;
  lines: string[];
  tables: ReportTable[];
  /** Stands in for a table without rows. */
  emptyText: string;
}

const escaped = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const element = (tag: string, text: string): string => `<${tag}>${escaped(text)}</${tag}>`;

const style = `
  @page { margin: 40pt }
  body { margin: 0; font: 11pt system-ui, sans-serif; color: ${palette.ink}; overflow-wrap: anywhere }
  h1 { margin: 0 0 6pt; color: ${palette.brand} }
  h2 { margin: 18pt 0 4pt; font-size: 13pt; break-after: avoid }
  p { margin: 2pt 0; color: ${palette.muted} }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  td { padding: 4pt 0; border-bottom: 1px solid ${palette.line} }
  td + td { padding-left: 12pt; text-align: right; white-space: nowrap }
  td:first-child { width: 100% }
  td:nth-child(2) { color: ${palette.muted} }
  td p { font-size: 9pt }
  .strong { font-weight: bold }`;

function rowHtml({ label, caption, detail = '', value, strong }: ReportRow): string {
  const name = `<td>${escaped(label)}${caption ? element('p', caption) : ''}</td>`;
  return `<tr${strong ? ' class="strong"' : ''}>${name}${element('td', detail)}${element('td', value)}</tr>`;
}

export function reportHtml({ language, title, lines, tables, emptyText }: Page): string {
  const body = [
    element('h1', title),
    ...lines.map((line) => element('p', line)),
    ...tables.flatMap((table) => [
      element('h2', table.title),
      table.detail ? element('p', table.detail) : '',
      table.rows.length ? `<table>${table.rows.map(rowHtml).join('')}</table>` : element('p', emptyText),
      table.note ? element('p', table.note) : '',
    ]),
  ];
  const head = `<meta charset="utf-8">${element('title', title)}<style>${style}</style>`;
  return `<!doctype html><html lang="${escaped(language)}"><head>${head}</head><body>${body.join('')}</body></html>`;
}
