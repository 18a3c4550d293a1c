import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { sharedReader } from './shared-read';

test('those who come during a read share the next, even if it fails', async () => {
  const share = sharedReader();
  const reads = [];
  const ask = () => share({}, () => new Promise((resolve, reject) => reads.push({ resolve, reject })));
  const first = ask();
  await setImmediate();
  const crowd = Promise.all([ask(), ask(), ask()]);
  reads[0].reject(new Error('Lost'));
  await expect(first).rejects.toThrow('Lost');
  await setImmediate();
  reads[1].resolve('new');
  expect(await crowd).toEqual(['new', 'new', 'new']);
  expect(reads).toHaveLength(2);
});
