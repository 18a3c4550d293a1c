import { compareRoles, compareStores, type Grant } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useStores } from '@/hooks/use-stores';
import { useStoreNames } from '../wording';
import { Rights } from './rights';

const MOST_STORES_NAMED = 10;

/** What saving would give and take, in plain words. */
export function GrantChanges({ before, after }: { before: Grant; after: Grant }) {
  const { t } = useTranslation('members');
  const storeNames = useStoreNames(MOST_STORES_NAMED);
  const storeIds = (useStores().data ?? []).map(({ id }) => id);
  const rights = compareRoles(before.role, after.role);
  const stores = compareStores(before, after, storeIds);
  const becomesOwner = after.role === 'owner' && before.role !== 'owner';
  return (
    <>
      <Rights
        title={t('gains')}
        role={after.role}
        rights={rights.gained}
        stores={becomesOwner ? t('everyStore') : stores.gained.length > 0 && storeNames(stores.gained)}
      />
      <Rights
        areLost
        title={t('loses')}
        role={before.role}
        rights={rights.lost}
        stores={stores.lost.length > 0 && t('withShifts', { stores: storeNames(stores.lost) })}
      />
    </>
  );
}
