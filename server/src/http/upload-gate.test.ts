import { request } from 'node:http';
import { expect, test } from 'vitest';
import { createBusiness } from '../../test/support/people';
import { startTestServer } from '../../test/support/server';
import { photo } from '../../test/sweep/world';

const server = await startTestServer();
const { brandId, owner, manager } = await createBusiness(server);

const upload = async (person) => (await person.attempt('uploadPhoto', { brandId, file: photo })).status;

/** An upload whose file never ends. */
function stall({ tokens }) {
  const headers = { authorization: `Bearer ${tokens.accessToken}`, 'content-type': 'multipart/form-data; boundary=b' };
  const sending = request(`${server.origin}/uploads?brandId=${brandId}`, { method: 'POST', headers, agent: false });
  sending.on('error', () => undefined);
  sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nstart');
  return sending;
}

test('photos sent together are all kept', async () => {
  expect(await Promise.all(Array.from({ length: 20 }, () => upload(owner)))).toEqual(Array(20).fill(201));
});

test('one caller’s stalled uploads hold up nobody else, are bounded, and give their places back', async () => {
  const stalled = Array.from({ length: 53 }, () => stall(manager));
  const first = await Promise.race(stalled.map((sending) => new Promise((answer) => sending.on('response', answer))));
  expect(first.statusCode).toBe(429);
  expect(await upload(owner)).toBe(201);

  for (const sending of stalled) sending.destroy();
  await expect.poll(() => upload(manager), { timeout: 20_000 }).toBe(201);
});
