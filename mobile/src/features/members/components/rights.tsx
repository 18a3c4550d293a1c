import { languageOf, rightWording, type Permission, type Role } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

interface Props {
  title?: string;
  role: Role;
  rights: Permission[];
  /** A line about stores, above the rights. */
  stores?: string | false;
  areLost?: boolean;
}

export function Rights({ title, role, rights, stores, areLost }: Props) {
  const language = languageOf(useTranslation().i18n.language);
  if (rights.length === 0 && !stores) return null;
  const color = areLost ? 'red' : 'green';
  return (
    <View className="gap-2">
      {title ? <Text kind="strong">{title}</Text> : null}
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
            {rightWording(role, right)[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}
