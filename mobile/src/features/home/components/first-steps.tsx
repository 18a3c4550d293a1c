import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { LinkRow, Section } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';

/** What an owner has yet to do in a brand that has no orders. */
export function FirstSteps() {
  const { t } = useTranslation('home');
  const { brandId, storeId } = useScope();
  const { open } = useOpen();
  const isEmpty = useRead(routes.listOrders, { brandId, limit: 1 }).data?.items.length === 0;
  const products = useRead(routes.listProducts, { brandId, limit: 1 }, { enabled: isEmpty }).data?.items;
  const members = useRead(routes.listMemberships, { brandId, limit: 2 }, { enabled: isEmpty }).data?.items;
  const stores = useStores().data?.filter(({ id }) => !storeId || id === storeId) ?? [];
  const closedStore = stores.some((store) => store.onlineOrdering) ? undefined : stores[0];
  const hasNoProducts = products?.length === 0;
  const isAlone = members?.length === 1;
  if (!isEmpty || !(hasNoProducts || isAlone || closedStore)) return null;
  return (
    <Section title={t('firstSteps')}>
      {hasNoProducts && (
        <>
          <LinkRow icon="pricetags-outline" tone="violet" label={t('addProducts')} onPress={() => open('Catalog')} />
          <LinkRow
            icon="cloud-upload-outline"
            tone="teal"
            label={t('importProducts')}
            onPress={() => open('ImportProducts')}
          />
        </>
      )}
      {isAlone && <LinkRow icon="person-add-outline" tone="blue" label={t('invite')} onPress={() => open('Invite')} />}
      {closedStore && (
        <LinkRow
          icon="globe-outline"
          tone="green"
          label={t('openMenu')}
          onPress={() => open('OnlineOrdering', { storeId: closedStore.id })}
        />
      )}
    </Section>
  );
}
