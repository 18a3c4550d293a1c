import { randomUUID } from 'node:crypto';
import { limits } from '@backoffice/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { deleteUnusedPhotos } from './public-photos';

const server = await startTestServer();
const { brandId, manager, staff } = await createBusiness(server);
const category = await manager.call('createCategory', { brandId, name: 'Coffee' });
const latte = { brandId, categoryId: category.id, name: 'Latte', priceMinor: 400, taxRatePct: 0 };

const blank = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
const leftHalf = await blank(600, 900, 'red').png().toBuffer();
/** Red on the left and blue on the right. */
const halves = await blank(1200, 900, 'blue')
  .composite([{ input: leftHalf, left: 0, top: 0 }])
  .png()
  .toBuffer();
const jpeg = await sharp(halves).jpeg().toBuffer();

const upload = (bytes, headers = {}) => manager.attempt('uploadPhoto', { brandId, file: new Blob([bytes]) }, headers);
const newPhotoUrl = async () => (await upload(jpeg)).body.photoUrl;
const statusOf = async (photoUrl) => (await fetch(server.origin + photoUrl)).status;

async function stored(bytes) {
  const { status, body } = await upload(bytes);
  expect(status).toBe(201);
  const photo = sharp(await (await fetch(server.origin + body.photoUrl)).arrayBuffer());
  const { data, info } = await photo.clone().raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x, y) => {
    const at = (y * info.width + x) * info.channels;
    const key = [...data.subarray(at, at + 3)].map((value) => Number(value > 127)).join('');
    return { '100': 'red', '001': 'blue', '111': 'white' }[key];
  };
  return {
    ...(await photo.metadata()),
    corners: [colourAt(5, 5), colourAt(info.width - 5, 5), colourAt(5, info.height - 5)],
  };
}

test.each([
  ['JPEG', jpeg],
  ['PNG', halves],
  ['WebP', sharp(halves).webp().toBuffer()],
  ['GIF', sharp(halves).gif({ effort: 1 }).toBuffer()],
  ['AVIF', sharp(halves).avif({ effort: 0 }).toBuffer()],
  ['CMYK JPEG', sharp(jpeg).toColourspace('cmyk').jpeg().toBuffer()],
  ['16-bit PNG', sharp(halves).toColourspace('rgb16').png().toBuffer()],
  ['JPEG with a motion clip after it', Buffer.concat([jpeg, Buffer.from('MotionPhoto_Data')])],
])('a %s becomes a square JPEG', async (_, bytes) => {
  expect(await stored(await bytes)).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: limits.photoSide,
    height: limits.photoSide,
    corners: ['red', 'blue', 'red'],
  });
});

test('a large photo comes out as a small one does, and is refused alike when cut short', async () => {
  const large = await sharp(halves).resize(2400).jpeg().toBuffer();
  expect(await stored(large)).toMatchObject({ width: 640, height: 640, corners: ['red', 'blue', 'red'] });
  expect(await upload(large.subarray(0, large.length / 2))).toMatchObject(refused(400, 'not_a_photo', 'file'));
});

test('a photo that would take too much memory to decode is refused with its own limit', async () => {
  const fullColour = { progressive: true, chromaSubsampling: '4:4:4' };
  const answer = await upload(await blank(6100, 6100, 'red').jpeg(fullColour).toBuffer());
  expect(answer).toMatchObject(refused(413, 'photo_too_heavy', 'file'));
  expect(answer.body.error.message).toContain('36 megapixels');
});

test('a photo taken sideways is turned upright and loses its metadata', async () => {
  const sideways = await sharp(jpeg)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Marco' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif.includes('Marco')).toBe(true);
  const { corners, exif, orientation, icc } = await stored(sideways);
  expect({ corners, exif, orientation, icc }).toEqual({ corners: ['red', 'red', 'blue'] });
});

test('a small transparent picture is squared on white, and not enlarged', async () => {
  expect(await stored(await blank(900, 40, 'transparent').png().toBuffer())).toMatchObject({
    width: 40,
    height: 40,
    corners: ['white', 'white', 'white'],
  });
});

test.each([
  ['an empty file', ''],
  ['text', 'name,price\nLatte,4'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>'],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ['half a PNG', halves.subarray(0, halves.length / 2)],
])('%s is refused', async (_, bytes) => {
  expect(await upload(bytes)).toMatchObject(refused(400, 'not_a_photo', 'file'));
});

test('5 MB and 50 megapixels are the most', async () => {
  const padded = (length) => Buffer.concat([jpeg], length);
  expect((await upload(padded(limits.photoBytes))).status).toBe(201);
  expect(await upload(padded(limits.photoBytes + 1))).toMatchObject(refused(413, 'photo_too_large', 'file'));
  const huge = await blank(7100, 7100, 'red').jpeg().toBuffer();
  expect(await upload(huge)).toMatchObject(refused(413, 'photo_too_many_pixels', 'file'));
});

test('staff cannot upload, and an upload needs its file', async () => {
  expect(await staff.attempt('uploadPhoto', { brandId, file: new Blob([jpeg]) })).toMatchObject(
    refused(403, 'forbidden'),
  );
  expect(await manager.attempt('uploadPhoto', { brandId })).toMatchObject(refused(400, 'invalid_input', 'file'));
});

test('a repeated upload is one photo', async () => {
  const send = async () => (await upload(jpeg, { 'idempotency-key': 'photo' })).body;
  expect(await send()).toEqual(await send());
});

test('a photo is cached for good, and a missing one not at all', async () => {
  const { headers } = await fetch(server.origin + (await newPhotoUrl()));
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'image/jpeg',
    'public, max-age=31536000, immutable',
  ]);
  const missing = await fetch(`${server.origin}/photos/${randomUUID()}`);
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('a product names only its own brand’s upload', async () => {
  const photoUrl = await newPhotoUrl();
  const { id } = await manager.call('createProduct', { ...latte, photoUrl });
  const other = await createBusiness(server);
  const foreign = await other.owner.call('uploadPhoto', { brandId: other.brandId, file: new Blob([jpeg]) });
  for (const wrong of [foreign.photoUrl, `/photos/${randomUUID()}`, '/photos/1', 'latte.jpg'])
    expect(await manager.attempt('updateProduct', { id, photoUrl: wrong })).toMatchObject(
      refused(404, 'unknown_photo', 'photoUrl'),
    );

  expect(await manager.call('updateProduct', { id, name: 'Flat white' })).toMatchObject({ photoUrl });
  expect(await manager.call('updateProduct', { id, photoUrl: null })).toMatchObject({ photoUrl: null });
});

test('a photo that no product uses is deleted a week after its upload', async () => {
  const [used, replaced, abandoned] = [await newPhotoUrl(), await newPhotoUrl(), await newPhotoUrl()];
  const { id } = await manager.call('createProduct', { ...latte, photoUrl: replaced });
  await manager.call('updateProduct', { id, photoUrl: used });
  const statusesAfter = async (days) => {
    server.moveClock({ days });
    await deleteUnusedPhotos(server.services);
    return Promise.all([used, replaced, abandoned].map(statusOf));
  };
  expect(await statusesAfter(6)).toEqual([200, 200, 200]);
  expect(await statusesAfter(2)).toEqual([200, 404, 404]);
});
