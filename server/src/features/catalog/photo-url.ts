import { field, Refusal } from '@backoffice/core';
import { sql } from 'kysely';

const PHOTOS = '/photos/';

export const unknownPhoto = (): Refusal => new Refusal('unknown_photo', { field: 'photoUrl' });

export const photoUrlOf = (photoId: string): string => PHOTOS + photoId;

export const productPhotoUrl = sql<string | null>`${sql.lit(PHOTOS)} || products.photo_id`;

/** Null and undefined pass through: one clears the photo and the other leaves it. */
export function photoIdOf(photoUrl: string | null | undefined): string | null | undefined {
  if (typeof photoUrl !== 'string') return photoUrl;
  const { data: photoId } = field.id.safeParse(photoUrl.slice(PHOTOS.length));
  if (!photoUrl.startsWith(PHOTOS) || !photoId) throw unknownPhoto();
  return photoId;
}
