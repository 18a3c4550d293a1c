import { t } from 'i18next';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Chips, type Option } from '@/components/ui';
import { CONFLICT, type FieldForm } from '@/hooks/use-save-form';
import { ChoiceBox } from './choice-box';
import { Field, type FieldText } from './field';
import { DateOrTimeBox } from './date-or-time-box';
import { SwitchRow } from './switch-row';
import { TextBox, type TextBoxProps } from './text-box';

export interface Binding<Values extends FieldValues, Valid> {
  form: FieldForm<Values, Valid>;
  name: Path<Values>;
}

type Bound<Values extends FieldValues, Valid, Props = unknown> = Binding<Values, Valid> &
  Omit<FieldText, 'error'> &
  Props;

type InWords = (value: unknown) => string | undefined;

function conflictText(theirs: unknown, inWords: InWords | undefined): string {
  if (theirs === null || theirs === '') return t('emptiedMeanwhile');
  const value = inWords?.(theirs);
  return value ? t('changedTo', { value }) : t('conflict');
}

const labelAmong =
  (options: Option<unknown>[]): InWords =>
  (value) =>
    options.find((option) => option.value === value)?.label;

/** One field of a form, for a control of your own. `inWords` shows the value that a colleague saved meanwhile. */
export function useField<Values extends FieldValues, Valid>({ form, name }: Binding<Values, Valid>, inWords?: InWords) {
  const { field, fieldState } = useController({ control: form.control, name });
  // Not field.value, which falls back to the starting value once the field is emptied.
  const value: unknown = form.getValues(name);
  const { type, message } = fieldState.error?.message ? fieldState.error : (fieldState.error?.root ?? {});
  return {
    value,
    onChange: field.onChange as (value: unknown) => void,
    onBlur: field.onBlur,
    attach: field.ref,
    error: type === CONFLICT && message ? conflictText(JSON.parse(message), inWords) : message,
  };
}

export function FormText<Values extends FieldValues, Valid>({
  form,
  name,
  ...box
}: Bound<Values, Valid, TextBoxProps>) {
  const { value, onChange, onBlur, attach, error } = useField({ form, name }, String);
  return (
    <TextBox
      {...box}
      ref={attach}
      value={typeof value === 'string' ? value : ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Valid>({ form, name, ...row }: Bound<Values, Valid>) {
  const { value, onChange } = useField({ form, name });
  return <SwitchRow {...row} value={value === true} onChange={onChange} />;
}

/** One choice from a sheet. */
export function FormChoice<Values extends FieldValues, Valid>({
  form,
  name,
  ...box
}: Bound<Values, Valid, { options: Option<unknown>[] }>) {
  const { value, onChange, error } = useField({ form, name }, labelAmong(box.options));
  return <ChoiceBox {...box} value={value} onChange={onChange} error={error} />;
}

/** One choice among a few that are all in view. */
export function FormChips<Values extends FieldValues, Valid>({
  form,
  name,
  options,
  ...field
}: Bound<Values, Valid, { options: Option<unknown>[] }>) {
  const { value, onChange, error } = useField({ form, name }, labelAmong(options));
  return (
    <Field {...field} error={error}>
      <Chips label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormDateOrTime<Values extends FieldValues, Valid>({
  form,
  name,
  ...box
}: Bound<Values, Valid, { mode: 'date' | 'time' }>) {
  const { value, onChange, error } = useField({ form, name }, String);
  return <DateOrTimeBox {...box} value={String(value)} onChange={onChange} error={error} />;
}
