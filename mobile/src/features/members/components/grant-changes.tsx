import { Access, compareAccess, type AccessDifference, type Grant } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useStores } from '@/hooks/use-stores';
import { useStoreNames } from '../wording';
import { Rights } from './rights';

const MOST_STORES_NAMED = 10;

function Difference({ title, of, areLost }: { title: string; of: AccessDifference; areLost?: boolean }) {
  const { t } = useTranslation('members');
  const storeNames = useStoreNames(MOST_STORES_NAMED);
  const { rights, storeIds, futureStores } = of;
  // Where a whole store comes or goes, its rights go without saying. An owner's narrow in more than today's stores.
  const partly = of.rightsInStores
    .filter((part) => (futureStores ? areLost : part.storeIds.some((id) => !storeIds.includes(id))))
    .map((part) => ({
      ...part,
      place: futureStores ? t('outsideTheirStores') : t('inStores', { stores: storeNames(part.storeIds) }),
    }));
  if (rights.length + partly.length + storeIds.length === 0 && !futureStores) return null;

  const wholeStores = storeIds.length > 0 && storeNames(storeIds);
  const stores = areLost
    ? wholeStores && t('withShifts', { stores: wholeStores })
    : futureStores
      ? t('everyStore')
      : wholeStores;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text kind="strong">{title}</Text>
      <Rights areLost rights={[]} stores={areLost && futureStores && t('futureStores')} />
      <Rights areLost={areLost} rights={rights} stores={stores} />
      {[...new Set(partly.map(({ place }) => place))].map((place) => (
        <Rights
          key={place}
          areLost={areLost}
          stores={place}
          rights={partly.filter((part) => part.place === place).map(({ right }) => right)}
        />
      ))}
    </View>
  );
}

/** What a change gives and takes, in plain words. */
export function GrantChanges({ before, after, isOwn }: { before: Grant[]; after: Grant[]; isOwn?: boolean }) {
  const { t } = useTranslation('members');
  const known = (useStores().data ?? []).map(({ id }) => id);
  const storeIds = [...new Set([...known, ...new Access([...before, ...after]).listedStoreIds])];
  const { gained, lost } = compareAccess(new Access(before), new Access(after), storeIds);
  // The person's own news names the stores that they have now, and can no longer name the others.
  const hidden = isOwn && { storeIds: [], rightsInStores: [], futureStores: false };
  return (
    <>
      <Difference title={t(isOwn ? 'youGain' : 'gains')} of={{ ...gained, ...hidden }} />
      <Difference areLost title={t(isOwn ? 'youLose' : 'loses')} of={{ ...lost, ...hidden }} />
    </>
  );
}
