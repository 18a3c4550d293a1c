import { Readable } from 'node:stream';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { exportRights, Refusal, type ExportKind, type ExportQuery, type exportsRoutes } from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import type { MemberContext, MemberRequest } from '../../http/context';
import { asMember, narrowedTo } from '../../http/guard';
import { guardOf, type Handler } from '../../http/handlers';
import { logExport } from '../members/access-log';
import { csvWriter } from './csv';
import { PAGE_SIZE, type Source } from './source';

type ExportRoute = (typeof exportsRoutes)[keyof typeof exportsRoutes];

const STORE = { en: 'Store', es: 'Tienda' };

/** Finds the stores where both rights are held, and notes the export in the access log. */
async function begin(context: MemberContext, kind: ExportKind, { storeId, from, to }: ExportQuery) {
  const stores = await context.db
    .selectFrom('stores')
    .select(['id', 'name'])
    .where(isAnyOf('id', narrowedTo(context, exportRights[kind]).storeIds))
    .orderBy('nameKey')
    .orderBy('id')
    .execute();
  if (stores.length === 0 && context.storeIds.length > 0) throw new Refusal('forbidden');
  await logExport(context, { kind, storeId, from, to });
  return { stores, brand: context.brand, access: context.access };
}

export function handleExport<Row>(kind: ExportKind, route: ExportRoute, source: Source<Row>): Handler {
  async function answer(request: MemberRequest, query: ExportQuery) {
    const { language } = request;
    const guard = guardOf(route, query);
    const { stores, brand, access } = await asMember(
      request,
      { ...guard, lock: 'shared', openWhenShut: true },
      (context) => begin(context, kind, query),
    );
    const columns = source.columns.filter(({ right }) => !right || stores.some(({ id }) => access.can(right, id)));
    const csv = csvWriter({ ...query, currency: brand.currency, language });

    /** Each page is a read of its own, so a slow download holds no connection, and it ends when its rights do. */
    async function* pagesOf(store?: { id: string; name: string }) {
      const target = store ? ({ kind: 'stores', id: store.id } as const) : guard.target;
      const lead = store ? [csv.cell('text', store.name)] : [];
      let rows: Row[] = [];
      do {
        const page = { ...query, storeId: store?.id ?? '', after: rows.at(-1) };
        const held = await asMember(request, { ...guard, target }, async (context) => {
          rows = await source.page(context, page);
          return columns.map(({ right }) => !right || context.access.can(right, store?.id));
        });
        const cellsOf = (row: Row) =>
          columns.map(({ key, type }, place) => (held[place] ? csv.cell(type, row[key]) : ''));
        yield csv.rows(rows.map((row) => [...lead, ...cellsOf(row)]));
        await letRequestsIn();
      } while (rows.length >= PAGE_SIZE);
    }

    // An error here cuts the connection before the body's last chunk, so no client takes the file for whole.
    async function* file() {
      yield csv.header([...(source.isBrandWide ? [] : [STORE]), ...columns].map((heading) => heading[language]));
      if (source.isBrandWide) yield* pagesOf();
      else for (const store of stores) yield* pagesOf(store);
    }

    const name = [kind, query.from, query.to].filter(Boolean).join('_');
    request.setHeader('content-disposition', `attachment; filename="${name}.csv"`);
    return Readable.from(file(), { objectMode: false });
  }
  return { route, answer: (request, query) => answer(request as MemberRequest, query as ExportQuery) };
}
