import { languageOf, problemsIn, type ErrorBody } from '@backoffice/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { toast } from '@/components/ui/toast';
import { describeFailure, reasonsByField, type FailureText } from '@/i18n/failures';
import { Refused } from '@/services/api/failures';
import { EditConflict } from '@/utils/merge-edits';
import { useFormat } from './use-format';
import { useSave, type SaveSteps, type Send } from './use-save';

export interface SaveState {
  submit: () => void;
  submitCount: number;
  isSaving: boolean;
  /** The reply is lost, and the server has yet to say what became of the write. */
  isInDoubt: boolean;
  /** Saved with no result for `onSaved`, so whatever shows the form closes it. */
  isSpent: boolean;
  failure: (FailureText & { error?: unknown }) | undefined;
  isDirty: boolean;
  wasSaved: () => boolean;
}

/** What a field needs of its form. */
export type FieldForm<Values extends FieldValues, Valid = unknown> = Pick<
  UseFormReturn<Values, unknown, Valid>,
  'control' | 'getValues'
>;

/** The type of a field's error whose message is a colleague's value, as JSON, for the field to put into words. */
export const CONFLICT = 'conflict';

export interface FormOptions<Values extends FieldValues, Valid, Result> extends Pick<
  SaveSteps<Result>,
  'done' | 'onSaved'
> {
  /** The route's own input schema, so that the form checks what the server checks. */
  schema: z.ZodType<Valid, Values>;
  /** The starting values. If they change, untouched fields follow. A saved record's go in `useRecordForm`. */
  values: NoInfer<DefaultValues<Values>>;
  /** Only sends. Whatever closes or navigates goes in `onSaved`. */
  save: (valid: Valid, send: Send) => Promise<Result>;
  /** Asked before saving input that looks like a slip. */
  question?: (valid: Valid) => ReturnType<NonNullable<SaveSteps<Result>['question']>>;
  /** Brings the form up to date with what a refusal says. */
  onRefused?: (reason: ErrorBody['error']) => unknown;
  /** The form's name for a field that the server refused, where `save` sends another shape. */
  fieldOf?: (sentField: string, valid: Valid) => string;
  /** The heading of a failure, where "Couldn't save – try again" does not fit. */
  failureTitle?: string;
}

/** A form that keeps its input when saving fails, and puts the server's reasons beside their fields. */
export function useSaveForm<Values extends FieldValues, Valid, Result>(
  options: FormOptions<Values, Valid, Result>,
): UseFormReturn<Values, unknown, Valid> & SaveState {
  const { t, i18n } = useTranslation();
  const { save, isSaving } = useSave();
  const [failure, setFailure] = useState<SaveState['failure']>();
  const [stage, setStage] = useState<'inDoubt' | 'spent'>();
  const saved = useRef(false);
  const form = useForm<Values, unknown, Valid>({
    resolver: zodResolver(options.schema, { error: problemsIn(languageOf(i18n.language), useFormat()) }),
    values: options.values as Values,
    resetOptions: { keepDirtyValues: true },
  });

  function showFailure(error: unknown, valid: Valid) {
    if (error instanceof EditConflict) {
      for (const { path, theirs = null } of error.conflicts)
        form.setError(path as Path<Values>, { type: CONFLICT, message: JSON.stringify(theirs) });
      return setFailure({
        title: error.message ? t('changedTo', { value: error.message }) : t('conflict'),
        detail: t('conflictDetail'),
      });
    }
    setFailure({ ...describeFailure(error, options.failureTitle ?? t('saveFailed')), error });
    if (!(error instanceof Refused)) return;
    for (const [field, message] of Object.entries(error.reason.current ? {} : reasonsByField(error)))
      form.setError((options.fieldOf?.(field, valid) ?? field) as Path<Values>, { message });
    options.onRefused?.(error.reason);
  }

  function saveValid(valid: Valid) {
    const sent = JSON.stringify(form.getValues());
    const noteSaved = () => {
      saved.current = true;
      if (wasEdited && JSON.stringify(form.getValues()) !== sent)
        toast({ tone: 'amber', title: t('savedAsSent'), detail: t('savedAsSentDetail') });
    };
    let wasEdited = false;
    // A reset has no field's name, and is the form following its record, not the person typing.
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback: ({ name }) => void (wasEdited ||= name !== undefined),
    });
    return save({
      done: options.done,
      question: () => options.question?.(valid),
      work(send) {
        saved.current = false;
        setFailure(undefined);
        setStage(undefined);
        return options.save(valid, send);
      },
      onSaved(result) {
        noteSaved();
        return options.onSaved?.(result);
      },
      onSavedWithoutReply() {
        noteSaved();
        setStage('spent');
      },
      onDoubt: () => setStage('inDoubt'),
      onFailed: (error) => showFailure(error, valid),
    }).finally(stopWatching);
  }

  const { isDirty, dirtyFields, errors, submitCount } = form.formState;
  const needsCorrecting = !failure && Object.keys(errors).length > 0;
  return {
    ...form,
    submit: () => void form.handleSubmit(saveValid, () => setFailure(undefined))(),
    submitCount,
    isSaving,
    isInDoubt: isSaving && stage === 'inDoubt',
    isSpent: stage === 'spent',
    failure: needsCorrecting ? { title: t('needsCorrecting') } : failure,
    isDirty: isDirty && Object.keys(dirtyFields).length > 0,
    wasSaved: () => saved.current,
  };
}
