import type { KeyedTill } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { shareText } from '@/utils/share-text';

export function KeySheet({ till: { name, key }, onClose }: { till: KeyedTill; onClose: () => void }) {
  const { t } = useTranslation('tills');
  return (
    <Sheet
      title={t('key')}
      opensSystemSheet
      onClose={onClose}
      footer={key && <Button icon="share-outline" label={t('share')} onPress={() => shareText(key)} />}
    >
      {key ? (
        <>
          <Text tone="muted">{t('keyDetail', { name })}</Text>
          <View className="rounded-2xl bg-cream p-4">
            <Text kind="strong" selectable className="text-center">
              {key}
            </Text>
          </View>
          <Text kind="small">{t('keyEnds')}</Text>
        </>
      ) : (
        <Notice title={t('noKey')} />
      )}
    </Sheet>
  );
}
