import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/storage/device';

/** Enough to ask what became of a write, and nothing of what it said. */
export interface OpenWrite {
  operationId: string;
  recordId?: string;
  key: string;
  sentAt: number;
}

/** The signed-in person's writes that have had no answer. On disk, since the app may be closed before one comes. */
export const useOpenWrites = create(
  persist<{ writes: OpenWrite[] }>(() => ({ writes: [] }), {
    name: 'writes',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);
