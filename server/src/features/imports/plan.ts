import { permissionTable, type ImportedField, type ImportedValue, type Permission } from '@backoffice/core';
import type { MemberContext } from '../../http/context';
import type { Remarks } from './remarks';

export type Values = Partial<Record<ImportedField, ImportedValue | null>>;

/** What one row would do. */
export interface Step {
  remarks: Pick<Remarks, 'row' | 'problems' | 'notes' | 'isSound'>;
  name: string;
  /** The matched record. A new one has none. */
  before: Values | undefined;
  /** What the row sets. */
  after: Values;
}

export interface Plan {
  steps: Step[];
  /** Saves the steps that have no problem. */
  save: () => Promise<void>;
}

export const changedFields = ({ before, after }: Pick<Step, 'before' | 'after'>): ImportedField[] =>
  (Object.keys(after) as ImportedField[]).filter((field) => (after[field] ?? before?.[field]) !== before?.[field]);

export const willBeSaved = (step: Step): boolean => step.remarks.isSound && changedFields(step).length > 0;

/** A row needs the right that the same edit needs by hand. */
export function needRight<Field extends string>(
  { access, language }: MemberContext,
  remarks: Remarks<Field>,
  { right, field, storeId }: { right: Permission; field: Field | null; storeId?: string },
): void {
  if (!access.can(right, storeId)) remarks.problem(field, 'forbidden', { right: permissionTable[right][language] });
}
