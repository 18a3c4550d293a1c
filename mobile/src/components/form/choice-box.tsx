import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, Icon, Tappable, Text, type IconName, type Option } from '@/components/ui';
import { Field, fieldBox, type FieldText } from './field';

/** Looks like a field, and opens a sheet or a picker. */
export function PickerBox({
  shown,
  icon = 'chevron-down',
  onPress,
  ...field
}: FieldText & { shown: string | undefined; icon?: IconName; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Tappable
        role="button"
        aria-label={`${field.label}: ${shown ?? t('choose')}`}
        onPress={onPress}
        className={`${fieldBox(field.error)} py-2 active:opacity-60`}
      >
        <Text tone={shown ? 'ink' : 'muted'} className="min-w-0 flex-1">
          {shown ?? t('choose')}
        </Text>
        <Icon name={icon} color="hint" />
      </Tappable>
    </Field>
  );
}

export interface ChoiceBoxProps<Value> extends FieldText {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceBox<Value>({ options, value, onChange, ...field }: ChoiceBoxProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const pick = (picked: Value) => {
    setIsOpen(false);
    onChange(picked);
  };
  return (
    <>
      <PickerBox
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={field.label}
          options={options}
          isSelected={(candidate) => candidate === value}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
