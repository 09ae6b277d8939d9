import { useForm, type UseFormReturn } from 'react-hook-form';

import { isFieldError } from '../../../api/rowWriteError';
import type { Row } from '../../../sql/rows/cells';
import { createFieldDraft, hasSameInput, isEdited, type FieldDraft, type RowDraft } from './rowDraft';

export type RowForm = UseFormReturn<RowDraft>;

export function useRowForm(fields: FieldDraft[]): RowForm {
  return useForm<RowDraft>({ defaultValues: { fields }, mode: 'onTouched' });
}

/** A snapshot: react-hook-form changes its own array in place. */
export function getFields(form: RowForm): FieldDraft[] {
  return [...form.getValues('fields')];
}

/** Shows the cells of `row` in the fields that `shouldReplace` selects, and discards their input. */
export function loadRow(form: RowForm, row: Row, shouldReplace: (draft: FieldDraft, index: number) => boolean): void {
  getFields(form).forEach((draft, index) => {
    if (!shouldReplace(draft, index)) return;
    form.setValue(`fields.${index}`, createFieldDraft(row[index] ?? null));
    form.clearErrors(`fields.${index}`);
  });
}

/** Shows `storedRow` after a save of `submittedFields`, and keeps what was typed while the request was in flight. */
export function loadStoredRow(form: RowForm, storedRow: Row, submittedFields: FieldDraft[]): void {
  const isRetyped = (draft: FieldDraft, index: number): boolean =>
    !hasSameInput(draft, submittedFields[index] ?? draft);
  const fields = getFields(form);
  loadRow(form, storedRow, (draft, index) => !isRetyped(draft, index));

  fields.forEach((draft, index) => {
    const wasSaved = isEdited(submittedFields[index] ?? draft);
    // With its old cell, the field's next save would conflict with this one.
    if (wasSaved && isRetyped(draft, index))
      form.setValue(`fields.${index}`, { ...draft, cell: storedRow[index] ?? null });
  });
}

/** Puts a constraint violation on the fields that it concerns. */
export function showWriteError(form: RowForm, error: Error): void {
  if (!isFieldError(error)) return;
  error.columns.forEach(({ index }, position) =>
    form.setError(`fields.${index}`, { type: 'server', message: error.message }, { shouldFocus: position === 0 }),
  );
}
