import { Refusal, requestOf, routes } from '@backoffice/core';
import type { IncomingRequest } from '../../http/context';
import { asMember } from '../../http/guard';
import { fromPerson, guardOf, handle } from '../../http/handlers';
import { isSameDigest } from '../../security/keys';
import type { Services } from '../../services';

// A frame sends no access token, so a preview's address carries a pass. The pass only says who asked for it: their
// sign-in and their right are read afresh at each view.

const HOUR_MS = 3_600_000;

const signPass = ({ keys }: Services, slug: string, claims: (string | number)[]) =>
  [...claims, keys.digest('preview', [slug, ...claims].join('.'))].join('.');

export const previewHandler = handle<typeof routes.getMenuPreview, (slug: string) => string>(routes.getMenuPreview, {
  prepare(request, { id }) {
    const { services, caller } = fromPerson(request);
    // On the hour, so that asking again does not reload an open preview.
    const endHour = Math.floor(Date.parse(services.now()) / HOUR_MS) + 2;
    return Promise.resolve((slug) => signPass(services, slug, [id, caller.userId, caller.signInId, endHour]));
  },
  async run({ db }, { id }, passFor) {
    const { slug } = await db
      .selectFrom('stores')
      .select('publicSlug as slug')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return { previewUrl: requestOf(routes.getMenu, { slug, preview: passFor(slug) }).url };
  },
});

export async function admitsToPreview(request: IncomingRequest, slug: string, pass: string): Promise<boolean> {
  const { services } = request;
  const [id = '', userId = '', signInId = '', endHour = ''] = pass.split('.');
  if (!isSameDigest(pass, signPass(services, slug, [id, userId, signInId, endHour]))) return false;
  if (Date.parse(services.now()) >= Number(endHour) * HOUR_MS) return false;
  const asked = { ...request, caller: { userId, signInId } };
  return asMember(asked, guardOf(routes.getMenuPreview, { id }), () => Promise.resolve(true)).catch(
    (error: unknown) => {
      if (error instanceof Refusal) return false;
      throw error;
    },
  );
}
