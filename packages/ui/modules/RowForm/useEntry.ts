import type { Entry } from '@ui/modules/ValueField/entry';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { checkEntry } from './edits';
import { type Edit, isChanged, type RowForm } from './useRowForm';

export interface FieldProps {
  form: RowForm;
  /** Of the column. */
  index: number;
  autoFocus?: boolean;
}

/** Joins a field to the form. A value that was left alone is not sent, and so not checked. */
export function useEntry({ form, index }: FieldProps, original: Entry) {
  const [untouched] = useState<Edit>({ original, entry: original });

  function validate(edit: Edit = untouched) {
    const { entry } = edit;
    return entry.choice === 'missing' || isChanged(edit) ? checkEntry(form.columns[index], entry) : undefined;
  }

  const { field, fieldState } = useController({
    control: form.control,
    name: `edits.${index}`,
    defaultValue: untouched,
    rules: { validate },
  });
  const { ref, value = untouched, onChange } = field;
  return {
    ref,
    entry: value.entry,
    onChange: (entry: Entry) => onChange({ ...value, entry }),
    error: fieldState.error?.message,
  };
}
