import { languageOf, permissionTable, type Permission } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

interface Props {
  rights: Permission[];
  /** A line about stores, above the rights. */
  stores?: string | false;
  areLost?: boolean;
}

export function Rights({ rights, stores, areLost }: Props) {
  const language = languageOf(useTranslation().i18n.language);
  if (rights.length === 0 && !stores) return null;
  const color = areLost ? 'red' : 'green';
  return (
    <View className="gap-2">
      {stores ? (
        <View className="flex-row gap-2">
          <Icon name="storefront" color={color} />
          <Text kind="label" className="flex-1">
            {stores}
          </Text>
        </View>
      ) : null}
      {rights.map((right) => (
        <View key={right} className="flex-row gap-2">
          <Icon name={areLost ? 'remove-circle' : 'checkmark-circle'} color={color} />
          <Text kind="small" tone="ink" className="flex-1">
            {permissionTable[right][language]}
          </Text>
        </View>
      ))}
    </View>
  );
}
