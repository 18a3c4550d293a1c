import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { inZone } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { PickerBox } from './choice-box';
import type { FieldText } from './field';

export interface DateOrTimeBoxProps extends FieldText {
  mode: 'date' | 'time';
  /** YYYY-MM-DD, or HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

export function DateOrTimeBox({ mode, value, onChange, ...field }: DateOrTimeBoxProps) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  // The value is what a wall clock reads. It travels as UTC, since Hermes and the picker can disagree on any other zone.
  const moment = inZone(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`, 'UTC');
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: moment.toJSDate(),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(
        inZone(picked.toISOString(), 'UTC').toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', { locale: 'en-US' }),
      ),
  };
  const shown = moment.toLocaleString(
    mode === 'date' ? { year: 'numeric', month: 'short', day: 'numeric' } : { hour: 'numeric', minute: '2-digit' },
    { locale },
  );
  return (
    <>
      <PickerBox
        {...field}
        shown={shown}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true))}
      />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('done')} onPress={() => setIsOpen(false)} />}
        >
          <DateTimePicker {...picker} display="spinner" locale={locale} themeVariant="light" />
        </Sheet>
      )}
    </>
  );
}
