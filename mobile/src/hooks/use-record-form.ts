import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { Refused } from '@/services/api/failures';
import { EditConflict, isSameValue, mergeEdits } from '@/utils/merge-edits';
import type { Send } from './use-save';
import { useSaveForm, type FormOptions } from './use-save-form';

/** Turns a PATCH's fields into its request: the record's id, only the fields that were edited, and what they were. */
type OnlyChanged = <Fields extends object>(fields: Fields) => Partial<Fields> & { id: string; expected: object };

interface Options<Saved, Values extends FieldValues, Valid, Result> extends Omit<
  FormOptions<Values, Valid, Result>,
  'values' | 'save'
> {
  /** The record as last read. Undefined in a form that adds one. */
  record: Saved;
  valuesOf: (record: Saved) => NoInfer<DefaultValues<Values>>;
  /** Fields that count as one, such as a role and its stores. */
  together?: string[][];
  /** A colleague's change in words, where no single field can show it. */
  describe?: (record: Saved) => string;
  save: (valid: Valid, send: Send, onlyChanged: OnlyChanged) => Promise<Result>;
}

/** A form over a record that colleagues may change too. Both changes stay, and one to the same field is shown first. */
export function useRecordForm<Saved extends { id: string } | undefined, Values extends FieldValues, Valid, Result>({
  record,
  valuesOf,
  together = [],
  describe,
  save,
  ...options
}: Options<Saved, Values, Valid, Result>) {
  const [opened] = useState(record);
  // The version of the record that what is on screen was made from.
  const base = useRef(record);

  const form = useSaveForm({
    ...options,
    values: valuesOf(opened),
    async save(valid, send): Promise<Result> {
      try {
        return await save(valid, send, onlyChanged);
      } catch (error) {
        if (!(error instanceof Refused) || !error.reason.current) throw error;
        const current = error.reason.current as Saved;
        const { merged, conflicts } = mergeWith(current);
        moveTo(current, merged);
        if (conflicts.length > 0) throw new EditConflict(conflicts, describe?.(current));
        const joined = options.schema.safeParse(merged);
        if (!joined.success) throw error;
        return save(joined.data, send, onlyChanged);
      }
    },
  });

  function onlyChanged<Fields extends object>(fields: Fields) {
    const [seen, before]: [FieldValues, FieldValues] = [base.current ?? {}, valuesOf(base.current)];
    const isEdited = (key: string) =>
      (together.find((keys) => keys.includes(key)) ?? [key]).some(
        (part) => !isSameValue(form.getValues()[part], before[part]),
      );
    const edited = Object.entries<unknown>(fields as FieldValues).filter(([key]) => isEdited(key));
    return {
      ...(Object.fromEntries(edited) as Partial<Fields>),
      id: String(seen.id),
      expected: Object.fromEntries(edited.map(([key]): [string, unknown] => [key, seen[key]])),
    };
  }

  function mergeWith(newer: Saved) {
    return mergeEdits(valuesOf(base.current), form.getValues(), valuesOf(newer), together);
  }

  function moveTo(newer: Saved, merged: FieldValues) {
    const isSameOnScreen = isSameValue(valuesOf(base.current), valuesOf(newer));
    base.current = newer;
    if (isSameOnScreen) return;
    const kept = { keepDirtyValues: false, keepSubmitCount: true };
    form.reset(valuesOf(newer), kept);
    form.reset(merged as Values, { ...kept, keepDefaultValues: true });
  }

  // A change that clashes waits for the server's refusal, so that no Save replaces it before it has been seen.
  const follow = useEffectEvent(() => {
    if (!record || form.isSaving) return;
    const { merged, conflicts } = mergeWith(record);
    if (conflicts.length === 0) moveTo(record, merged);
  });
  const version = JSON.stringify(record);
  useEffect(() => follow(), [version]);

  return form;
}
