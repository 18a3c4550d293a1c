import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';

type Render = () => Promise<string>;

const MOST_BYTES = 16 * 1024 * 1024;

const pages = new LRUCache<string, Uint8Array, Render>({
  maxSize: MOST_BYTES,
  sizeCalculation: (page, key) => page.length + key.length,
  // A page that is pushed out while it is being rendered still reaches those who wait for it.
  ignoreFetchAbort: true,
  // Copied, since zlib answers with a slice that keeps a larger buffer alive.
  fetchMethod: async (_key, _stale, { context: render }) => new Uint8Array(gzipSync(await render())),
});

/** A page, gzipped, which is rendered once however many ask at a time. `identity` holds all that it depends on. */
export async function cachedPage(identity: object, render: Render): Promise<Buffer> {
  const page = await pages.forceFetch(JSON.stringify(identity), { context: render });
  return Buffer.from(page.buffer);
}
