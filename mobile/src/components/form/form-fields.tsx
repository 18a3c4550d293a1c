import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Chips, type Option } from '@/components/ui';
import type { FieldForm } from '@/hooks/use-save-form';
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

/** One field of a form, for a control of your own. */
export function useField<Values extends FieldValues, Valid>({ form, name }: Binding<Values, Valid>) {
  const { field, fieldState } = useController({ control: form.control, name });
  // Not field.value, which falls back to the starting value once the field is emptied.
  const value: unknown = form.getValues(name);
  return {
    value,
    onChange: field.onChange as (value: unknown) => void,
    onBlur: field.onBlur,
    attach: field.ref,
    error: fieldState.error?.message ?? fieldState.error?.root?.message,
  };
}

export function FormText<Values extends FieldValues, Valid>({
  form,
  name,
  ...box
}: Bound<Values, Valid, TextBoxProps>) {
  const { value, onChange, onBlur, attach, error } = useField({ form, name });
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
  const { value, onChange, error } = useField({ form, name });
  return <ChoiceBox {...box} value={value} onChange={onChange} error={error} />;
}

/** One choice among a few that are all in view. */
export function FormChips<Values extends FieldValues, Valid>({
  form,
  name,
  options,
  ...field
}: Bound<Values, Valid, { options: Option<unknown>[] }>) {
  const { value, onChange, error } = useField({ form, name });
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
  const { value, onChange, error } = useField({ form, name });
  return <DateOrTimeBox {...box} value={String(value)} onChange={onChange} error={error} />;
}
