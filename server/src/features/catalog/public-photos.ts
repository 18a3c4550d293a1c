import { routes } from '@backoffice/core';
import { notFound } from '../../db/rows';
import { asSystem } from '../../db/system';
import { handlePublic } from '../../http/handlers';
import { IDEMPOTENCY_DAYS } from '../../http/idempotency';
import type { Services } from '../../services';
import { daysBefore } from '../accounts/expiry';

/** Open to whoever has the random id, since menus show these. A photo never changes: a new one gets a new id. */
export const publicPhotoHandler = handlePublic(routes.getPhoto, async ({ services, setHeader }, { id }) => {
  const { jpeg } = await asSystem(services.database, (db) =>
    db.selectFrom('photos').select('jpeg').where('id', '=', id).executeTakeFirstOrThrow(notFound),
  );
  setHeader('cache-control', 'public, max-age=31536000, immutable');
  setHeader('cross-origin-resource-policy', 'cross-origin');
  return jpeg;
});

/** An upload is spared for as long as a repeat of it would answer with its address. */
export async function deleteUnusedPhotos({ database, now }: Services): Promise<void> {
  await asSystem(database, (db) => {
    const unused = db
      .selectFrom('photos')
      .select('id')
      .where('createdAt', '<', daysBefore(now(), IDEMPOTENCY_DAYS))
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('products').select('products.id').whereRef('photoId', '=', 'photos.id'))),
      )
      // A product that is being saved with the photo holds its row.
      .forUpdate()
      .skipLocked();
    return db.deleteFrom('photos').where('id', 'in', unused).execute();
  });
}
