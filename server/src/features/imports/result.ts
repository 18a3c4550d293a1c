import { createHash } from 'node:crypto';
import { importLimits, type ImportedField, type ImportRemark, type ImportResult } from '@backoffice/core';
import { changedFields, willBeSaved, type Step } from './plan';
import type { ReadFile } from './reading/sheet';

const WEIGHTY: ImportedField[] = ['priceMinor', 'onHand'];

const changesOf = (step: Step) =>
  changedFields(step).map((field) => ({
    row: step.remarks.row,
    name: step.name,
    field,
    before: step.before?.[field] ?? null,
    after: step.after[field] ?? '',
  }));

/** Stands for all that would be saved. A level that is being replaced may go on moving with sales. */
export function digestOf(steps: Step[]): string {
  const digest = createHash('sha256').update(`${steps.filter(({ remarks }) => !remarks.isSound).length} skipped`);
  for (const step of steps.filter(willBeSaved)) {
    const changes = changesOf(step).map(({ field, before, after }) => [field, field === 'onHand' || before, after]);
    digest.update(JSON.stringify([step.remarks.row, step.name, !step.before, changes]));
  }
  return digest.digest('base64url');
}

export function previewOf({ unusedColumns }: ReadFile<unknown>, steps: Step[]): ImportResult['preview'] {
  const sound = steps.filter(({ remarks }) => remarks.isSound);
  const changes = sound.filter(({ before }) => before).flatMap(changesOf);
  changes.sort((one, other) => Number(WEIGHTY.includes(other.field)) - Number(WEIGHTY.includes(one.field)));
  const firstRows = sound.slice(0, importLimits.firstRowsListed).map((step) => ({
    row: step.remarks.row,
    name: step.name,
    fields: changesOf({ ...step, before: { name: step.after.name } }).map(({ field, after }) => ({ field, is: after })),
  }));
  return {
    digest: digestOf(steps),
    unusedColumns,
    firstRows,
    changes: changes.slice(0, importLimits.changesListed),
    changeCount: changes.length,
  };
}

const firstOf = (remarks: ImportRemark[]) => remarks.slice(0, importLimits.remarksListed);

export function countsOf(file: ReadFile<unknown>, steps: Step[]): Omit<ImportResult, 'saved' | 'preview'> {
  const sound = steps.filter(({ remarks }) => remarks.isSound);
  const created = sound.filter(({ before }) => !before).length;
  const updated = sound.filter((step) => step.before && willBeSaved(step)).length;
  const problems = [file, ...steps].flatMap(({ remarks }) => remarks.problems);
  const notes = [file, ...sound].flatMap(({ remarks }) => remarks.notes);
  return {
    created,
    updated,
    unchanged: sound.length - created - updated,
    skipped: steps.length - sound.length,
    problems: firstOf(problems),
    problemCount: problems.length,
    notes: firstOf(notes),
    noteCount: notes.length,
    fileStores: file.fileStores,
    fileStore: file.fileStore,
  };
}
