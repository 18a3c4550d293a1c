import { limits, Refusal } from '@backoffice/core';
import pLimit from 'p-limit';

const LOADERS = ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`);

/** On demand, since most server processes never resize a photo. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Only photo formats are parsed at all. An SVG, for one, can take without limit to draw.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;

// One photo can take hundreds of megabytes to decode. The upload gate bounds how many wait here.
const oneAtATime = pLimit(1);

function refuse(): never {
  throw new Refusal('not_a_photo', { field: 'file' });
}

/** An upright square JPEG of the photo's middle, with none of its metadata, such as where it was taken. */
export async function squarePhoto(file: Buffer | undefined): Promise<Buffer> {
  if (!file?.length) refuse();
  const sharp = await (loading ??= loadSharp());
  // Phone cameras write harmless oddities that count as warnings. The pixel limit is checked here, to name it.
  const photo = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuse);
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_many_pixels', { field: 'file' });
  const side = Math.min(width, height, limits.photoSide);
  const square = photo.resize(side, side).flatten({ background: 'white' }).jpeg({ progressive: true });
  return oneAtATime(() => square.toBuffer()).catch(refuse);
}
