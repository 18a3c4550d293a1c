import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet, type Option } from '@/components/ui';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function ChoiceFilter<Value>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? label}
        selected={value !== undefined}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: t('all') }, ...options]}
          isSelected={(candidate) => candidate === value}
          onPick={(picked) => {
            onChange(picked);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
