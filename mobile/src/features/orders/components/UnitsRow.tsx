import type { OrderLine } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { IconButton, Text } from '@/components/ui';

interface Props {
  line: Pick<OrderLine, 'name' | 'addons'>;
  figure?: string;
  error?: string;
  qty: number;
  most: number;
  onChange: (qty: number) => void;
}

/** A line with buttons for one unit fewer and one more. */
export function UnitsRow({ line: { name, addons }, figure, error, qty, most, onChange }: Props) {
  const { t } = useTranslation('orders');
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text kind="strong">{name}</Text>
        {addons.length > 0 && <Text kind="small">{addons.map((addon) => addon.name).join(', ')}</Text>}
        {figure ? <Text kind="label">{figure}</Text> : null}
        <FieldError error={error} />
      </View>
      <IconButton
        kind="soft"
        icon="remove"
        label={t('fewer', { name })}
        disabled={qty === 0}
        onPress={() => onChange(qty - 1)}
      />
      <Text kind="strong" aria-live="polite" className="min-w-7 text-center">
        {qty}
      </Text>
      <IconButton
        kind="soft"
        icon="add"
        label={t('more', { name })}
        disabled={qty >= most}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}
