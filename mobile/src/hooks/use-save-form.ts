import { languageOf, problemsIn } from '@backoffice/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeFailure, type FailureText } from '@/i18n/failures';
import { Refused } from '@/services/api/failures';
import { useSave, type Send } from './use-save';

export interface SaveState {
  submit: () => void;
  submitCount: number;
  isSaving: boolean;
  failure: (FailureText & { error?: unknown }) | undefined;
  isDirty: boolean;
  wasSaved: () => boolean;
}

/** What a field needs of its form. */
export type FieldForm<Values extends FieldValues, Valid = unknown> = Pick<
  UseFormReturn<Values, unknown, Valid>,
  'control' | 'getValues'
>;

interface FormOptions<Values extends FieldValues, Valid, Result> {
  /** The route's own input schema, so that the form checks what the server checks. */
  schema: z.ZodType<Valid, Values>;
  /** The starting values. If they change, as when a cached record is reread, untouched fields follow. */
  values: NoInfer<DefaultValues<Values>>;
  save: (valid: Valid, send: Send) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** The form's name for a field that the server refused, where `save` sends another shape. */
  fieldOf?: (sentField: string, valid: Valid) => string;
  /** The heading of a failure, where "Couldn't save – try again" does not fit. */
  failureTitle?: string;
}

/** A form that keeps its input when saving fails, and puts the server's reasons beside their fields. */
export function useSaveForm<Values extends FieldValues, Valid, Result>({
  schema,
  values,
  save: write,
  onSaved,
  fieldOf = (field) => field,
  failureTitle,
}: FormOptions<Values, Valid, Result>): UseFormReturn<Values, unknown, Valid> & SaveState {
  const { t, i18n } = useTranslation();
  const { save, isSaving } = useSave();
  const [failure, setFailure] = useState<SaveState['failure']>();
  const saved = useRef(false);
  const form = useForm<Values, unknown, Valid>({
    resolver: zodResolver(schema, { error: problemsIn(languageOf(i18n.language)) }),
    values: values as Values,
    resetOptions: { keepDirtyValues: true },
  });

  async function saveValid(valid: Valid) {
    setFailure(undefined);
    const outcome = await save((send) => write(valid, send));
    if (!outcome) return;
    saved.current = outcome.saved;
    if (outcome.saved) return onSaved?.(outcome.result);
    const { error } = outcome;
    setFailure({ ...describeFailure(error, failureTitle ?? t('saveFailed')), error });
    for (const [field, message] of Object.entries((error instanceof Refused && error.reason.fields) || {}))
      form.setError(fieldOf(field, valid) as Path<Values>, { message });
  }

  const { isDirty, dirtyFields, errors, submitCount } = form.formState;
  const needsCorrecting = !failure && Object.keys(errors).length > 0;
  return {
    ...form,
    submit: () => void form.handleSubmit(saveValid, () => setFailure(undefined))(),
    submitCount,
    isSaving,
    failure: needsCorrecting ? { title: t('needsCorrecting') } : failure,
    isDirty: isDirty && Object.keys(dirtyFields).length > 0,
    wasSaved: () => saved.current,
  };
}
