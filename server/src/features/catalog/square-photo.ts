import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { limits, Refusal } from '@backoffice/core';
import pLimit from 'p-limit';
import type { default as Library, Metadata, Sharp } from 'sharp';

const MOST_PIXELS_IN_PROCESS = 2_000_000;
const MOST_DECODING_BYTES = 220_000_000;
const DECODING_TIMEOUT_MS = 60_000;

// The upload gate bounds how many wait here.
const oneAtATime = pLimit(1);

// These two also run as text in another process, so they use nothing but their arguments.

function openPhoto(sharp: typeof Library, file: Buffer): Sharp {
  sharp.cache(false);
  // Only photo formats are parsed at all. An SVG, for one, can take without limit to draw.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`) });
  // Phone cameras write harmless oddities that count as warnings. The pixel limit is checked here, to name it.
  return sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

const toSquare = (photo: Sharp, side: number): Promise<Buffer> =>
  photo.resize(side, side).flatten({ background: 'white' }).jpeg({ progressive: true }).toBuffer();

const DECODER = `
  const [, library, side] = process.argv;
  require('node:stream/consumers').buffer(process.stdin)
    .then((file) => (${String(toSquare)})((${String(openPhoto)})(require(library), file), Number(side)))
    .then((jpeg) => process.stdout.write(jpeg), () => undefined);`;

/** The allocator keeps much of what a large photo took, until its process ends. Empty if the photo is damaged. */
async function squareInOwnProcess(file: Buffer, side: number): Promise<Buffer> {
  const library = createRequire(import.meta.url).resolve('sharp');
  const decoding = promisify(execFile)(process.execPath, ['--eval', DECODER, library, String(side)], {
    encoding: 'buffer',
    timeout: DECODING_TIMEOUT_MS,
  });
  // A process that ends before it has read the file is reported by its exit.
  decoding.child.stdin?.on('error', () => undefined).end(file);
  return (await decoding).stdout;
}

/** For the kinds of photo that are decoded whole. The others pass through a few lines at a time. */
function bytesPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  const bytesPerSample = depth === 'uchar' ? 1 : 2;
  if (format === 'heif') return 6 * channels * bytesPerSample;
  if (format === 'gif' || format === 'webp') return 4;
  if (!isProgressive) return 0;
  if (format === 'jpeg') return channels * (chromaSubsampling === '4:2:0' ? 1 : 2);
  return channels * bytesPerSample;
}

function checkSize(metadata: Metadata): void {
  const pixels = metadata.width * metadata.height;
  if (pixels > limits.photoPixels) throw new Refusal('photo_too_many_pixels', { field: 'file' });
  const mostPixels = MOST_DECODING_BYTES / bytesPerPixel(metadata);
  if (pixels > mostPixels)
    throw new Refusal('photo_too_heavy', { field: 'file', details: { megapixels: Math.floor(mostPixels / 1e6) } });
}

function refuse(): never {
  throw new Refusal('not_a_photo', { field: 'file' });
}

/** An upright square JPEG of the photo's middle, with none of its metadata, such as where it was taken. */
export const squarePhoto = (file: Buffer | undefined): Promise<Buffer> =>
  oneAtATime(async () => {
    if (!file?.length) refuse();
    // On demand, since most server processes never resize a photo.
    const photo = openPhoto((await import('sharp')).default, file);
    const metadata = await photo.metadata().catch(refuse);
    checkSize(metadata);
    const { width, height } = metadata;
    const side = Math.min(width, height, limits.photoSide);
    if (width * height <= MOST_PIXELS_IN_PROCESS) return toSquare(photo, side).catch(refuse);
    const jpeg = await squareInOwnProcess(file, side);
    return jpeg.length > 0 ? jpeg : refuse();
  });
