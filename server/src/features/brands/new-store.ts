import { randomBytes } from 'node:crypto';
import { defaultOrderFlow, fold, type RouteInput, type routes } from '@backoffice/core';
import { requireQuota } from '../../db/quotas';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { addLevels } from '../stock/levels';

const FIRST_PAYMENT_METHOD = { en: 'Cash', es: 'Efectivo' };

// The random end keeps one brand from learning or taking another's address.
const slugFor = (name: string) =>
  [
    ...(fold(name)
      .slice(0, 40)
      .match(/[a-z0-9]+/g) ?? []),
    randomBytes(5).toString('hex'),
  ].join('-');

const plainSetup = ({ language }: MemberContext) => ({
  settings: { orderFlow: defaultOrderFlow },
  methods: [{ name: FIRST_PAYMENT_METHOD[language], type: 'cash' as const }],
  levels: [],
});

const setupOf = async ({ db }: MemberContext, storeId: string) => ({
  settings: await db
    .selectFrom('stores')
    .select(['orderFlow', 'receiptFooter', 'defaultTaxRatePct'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow(),
  methods: await db
    .selectFrom('paymentMethods')
    .select(['name', 'type', 'enabled'])
    .where('storeId', '=', storeId)
    .orderBy('seq')
    .execute(),
  levels: await db
    .selectFrom('stockItems')
    .select(['itemId', 'reorderLevel'])
    .where('storeId', '=', storeId)
    .where('archived', '=', false)
    .execute(),
});

/** Adds a store that is ready to sell, and gives its id. */
export async function addStore(
  context: MemberContext,
  { copyFromStoreId, ...fields }: RouteInput<typeof routes.createStore>,
): Promise<string> {
  const { db, brand } = context;
  await checkIds(context, 'stores', { copyFromStoreId });
  await requireQuota(db, 'stores', brand.id);
  await claimName(context, 'stores', fields);
  const { settings, methods, levels } = copyFromStoreId ? await setupOf(context, copyFromStoreId) : plainSetup(context);
  const { id } = await db
    .insertInto('stores')
    .values({ ...fields, ...settings, nameKey: fold(fields.name), publicSlug: slugFor(fields.name) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('paymentMethods')
    .values(methods.map((method) => ({ ...method, brandId: brand.id, storeId: id })))
    .execute();
  await addLevels(context, id, levels);
  return id;
}
