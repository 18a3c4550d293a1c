import type { ExportQuery, Permission, Wording } from '@backoffice/core';
import type { MemberContext } from '../../http/context';

/** Small enough that a sale never waits long behind a page on the embedded database. */
export const PAGE_SIZE = 200;

export interface ExportColumn<Row> extends Wording {
  key: keyof Row;
  /** `plain` is the server's own writing, such as a date. Anything that a person typed is `text`. */
  type: 'plain' | 'text' | 'money' | 'number' | 'flag';
  /** A further right, without which the column is left out or, in a store that lacks it, empty. */
  right?: Permission;
}

export const column = <Row>(
  key: keyof Row,
  type: ExportColumn<Row>['type'],
  en: string,
  es = en,
): ExportColumn<Row> => ({ key, type, en, es });

export interface PageRequest<Row> extends Pick<ExportQuery, 'from' | 'to'> {
  storeId: string;
  /** The last row of the page before. */
  after: Row | undefined;
}

export interface Source<Row> {
  /** Otherwise the file goes store by store, and starts each row with its store. */
  isBrandWide?: true;
  columns: ExportColumn<Row>[];
  /** Fewer than `PAGE_SIZE` rows end the store. */
  page: (context: MemberContext, request: PageRequest<Row>) => Promise<Row[]>;
}
