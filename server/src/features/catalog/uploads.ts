import { routes } from '@backoffice/core';
import { requireQuota } from '../../db/quotas';
import { handle } from '../../http/handlers';
import { photoUrlOf } from './photo-url';
import { squarePhoto } from './square-photo';

const uploaded = (id: string) => ({ id, photoUrl: photoUrlOf(id) });

export const uploadHandler = handle<typeof routes.uploadPhoto, Buffer>(routes.uploadPhoto, {
  prepare: ({ file }) => squarePhoto(file),
  async run({ db, now }, { brandId }, jpeg) {
    await requireQuota(db, 'photos', brandId);
    const { id } = await db
      .insertInto('photos')
      .values({ brandId, jpeg, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return uploaded(id);
  },
  replay: (_, id) => Promise.resolve(uploaded(id)),
});
