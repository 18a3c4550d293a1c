import { Access, type CountLine } from '@backoffice/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession, type Session } from '@/services/auth/session';
import { deviceStorage } from '@/storage/device';

export interface CountEntry {
  name: string;
  text: string;
  /** Absent while the text is no quantity. */
  counted?: number;
  /** By the phone's clock. */
  typedAt: number;
  /** How far the server's clock was then ahead of the phone's, if that was known. */
  clockLeadMs?: number;
}

/** By stock item. */
export type CountDraft = Record<string, CountEntry>;

/** The unsaved count sheets, by `draftKey`. */
export const useCountDrafts = create(
  persist<Record<string, CountDraft>>(() => ({}), {
    name: 'counts',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export const draftKey = (memberId: string, storeId: string): string => `${memberId} ${storeId}`;

const without = <Value>(record: Record<string, Value>, key: string) =>
  Object.fromEntries(Object.entries(record).filter(([other]) => other !== key));

/** Without an entry, the row is blank again. */
export const writeCountEntry = (key: string, stockItemId: string, entry: CountEntry | undefined): void =>
  void useCountDrafts.setState(({ [key]: draft = {} }) => ({
    [key]: entry ? { ...draft, [stockItemId]: entry } : without(draft, stockItemId),
  }));

export const eraseCountDraft = (key: string): void =>
  void useCountDrafts.setState((drafts) => without(drafts, key), true);

/** Keeps any row that was typed again while the others were being saved. */
export const eraseSavedEntries = (key: string, saved: CountDraft): void =>
  void useCountDrafts.setState(({ [key]: draft }) =>
    draft ? { [key]: Object.fromEntries(Object.entries(draft).filter(([id, entry]) => entry !== saved[id])) } : {},
  );

/** The rows, each dated by the server's clock. */
export const linesOfDraft = (draft: CountDraft, presentLeadMs: number): CountLine[] =>
  Object.entries(draft).flatMap(([stockItemId, { counted, typedAt, clockLeadMs = presentLeadMs }]) =>
    counted === undefined ? [] : [{ stockItemId, counted, countedAt: new Date(typedAt + clockLeadMs).toISOString() }],
  );

function eraseUnheld({ me }: Session): void {
  for (const key of Object.keys(useCountDrafts.getState())) {
    const [memberId, storeId] = key.split(' ');
    const grants = me?.memberships.find(({ id }) => id === memberId)?.grants ?? [];
    if (!new Access(grants).can('stock.count', storeId)) eraseCountDraft(key);
  }
}

/** Restores the sheets, and erases each once its author may no longer count there. Returns the function that stops it. */
export async function watchCountDrafts(): Promise<() => void> {
  await useCountDrafts.persist.rehydrate();
  eraseUnheld(useSession.getState());
  return useSession.subscribe(eraseUnheld);
}
