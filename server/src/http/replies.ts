import { hideField, protectedFieldsOf, type Route } from '@backoffice/core';
import { z } from 'zod';
import type { MemberContext } from './context';

export type Viewer = Pick<MemberContext, 'access' | 'storeIds'>;

/**
 * Cuts a handler's result down to the fields that the route declares and the viewer may see. A row's protected field
 * needs its right in the row's store, and any other in one of the request's stores. Without a viewer none is shown.
 */
export function replyShaperOf({ output }: Route): (result: unknown, viewer?: Viewer) => unknown {
  if (!output) return () => undefined;
  const protectedFields = protectedFieldsOf(output);
  // Compiled when first needed, which keeps the start short.
  let schema: z.ZodType | undefined;
  return (result, viewer) => {
    const reply = (schema ??= z.compile(output)).parse(result);
    for (const { path, permission } of protectedFields) {
      if (!viewer?.access.can(permission)) hideField(reply, path, () => false);
      else if (!viewer.access.hasEveryStore) {
        const held = new Set(viewer.access.storesWith(permission, viewer.access.listedStoreIds));
        const isHeldHere = viewer.storeIds.some((id) => held.has(id));
        hideField(reply, path, (storeId) => (storeId ? held.has(storeId) : isHeldHere));
      }
    }
    return reply;
  };
}
