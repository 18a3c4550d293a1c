import { languageOf, rightWording, type Permission, type Role } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function Rights({
  title,
  role,
  rights,
  areLost,
}: {
  title?: string;
  role: Role;
  rights: Permission[];
  areLost?: boolean;
}) {
  const language = languageOf(useTranslation().i18n.language);
  if (rights.length === 0) return null;
  return (
    <View className="gap-2">
      {title ? <Text kind="strong">{title}</Text> : null}
      {rights.map((right) => (
        <View key={right} className="flex-row gap-2">
          <Icon name={areLost ? 'remove-circle' : 'checkmark-circle'} color={areLost ? 'red' : 'green'} />
          <Text kind="small" tone="ink" className="flex-1">
            {rightWording(role, right)[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}
