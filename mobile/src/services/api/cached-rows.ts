import { routes, type Page, type Route } from '@backoffice/core';
import type { InfiniteData } from '@tanstack/react-query';
import type { z } from 'zod';
import { queryClient } from './cache';

type Row = { id?: string };
type Listed = Row[] | Page<Row> | InfiniteData<Page<Row>>;

function rowsOf(data: Listed): Row[] {
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap(({ items }) => items) : data.items;
}

/** A record's row in the most recently read list that holds it. */
export function findListedRow(brandId: string, list: Route, id: unknown) {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [brandId, list.path] });
  for (const { state } of lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const row = rowsOf((state.data ?? []) as Listed).find((candidate) => candidate.id === id);
    if (row) return { row, syncedAt: state.dataUpdatedAt };
  }
  return undefined;
}

const rowSchemaOf = ({ output }: Route) =>
  (output as Partial<z.ZodObject<Partial<{ items: z.ZodArray }>>> | undefined)?.shape?.items?.element;

/** The list whose rows are the whole of what this route answers, if there is one. */
export const listWithWholeRows = (reader: Route): Route | undefined =>
  Object.values<Route>(routes).find(
    (list) => list.method === 'GET' && `${list.path}/:id` === reader.path && rowSchemaOf(list) === reader.output,
  );
