import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SwitchRow } from '@/components/form';
import { Button, Screen, Section, Text } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { StorePage, type StorePageProps } from '../components/store-page';

function OnlineOrdering({ title, store }: StorePageProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { run } = useAction();
  return (
    <Screen title={title} subtitle={store.name}>
      <Section>
        <SwitchRow
          label={title}
          hint={t(store.onlineOrdering ? 'orderingOn' : 'orderingOff')}
          value={store.onlineOrdering}
          onChange={(onlineOrdering) =>
            run((send) => send(routes.updateStore, { id: store.id, onlineOrdering }), { done: t('common:saved') })
          }
        />
      </Section>
      <Section title={t('menuLink')}>
        <Text selectable>{store.menuUrl}</Text>
        <Button
          kind="outline"
          icon="open-outline"
          label={t('openMenu')}
          onPress={() => Linking.openURL(store.menuUrl)}
        />
      </Section>
    </Screen>
  );
}

export const OnlineOrderingScreen = () => <StorePage name="OnlineOrdering" page={OnlineOrdering} />;
