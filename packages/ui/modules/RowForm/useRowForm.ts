import type { ForeignKey, TableColumn } from '@core/services/catalog/tableDescription';
import { columnNamed, shownColumns } from '@core/services/rows/columns';
import type { OpenTable } from '@core/services/rows/RowService';
import type { Row } from '@core/services/rows/row';
import { showError, showSuccess } from '@ui/components/Toast';
import { type Entry, isSameEntry, MISSING_ENTRY } from '@ui/modules/ValueField/entry';
import { useSaveRow } from '@ui/service/rows';
import { useEffect, useRef } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { changeOf, newEntry } from './edits';

export interface Edit {
  original: Entry;
  entry: Entry;
}

/** By position, since a column's name may hold the dots and brackets that the form reads as a path. */
interface Fields {
  edits: (Edit | undefined)[];
}

/** What each field of the form needs. */
export interface RowForm {
  table: OpenTable;
  /** Undefined for a new row. */
  row?: Row;
  columns: TableColumn[];
  control: Control<Fields>;
  fillKey(foreignKey: ForeignKey, values: string[]): void;
}

export function isChanged(edit?: Edit): edit is Edit {
  return edit !== undefined && !isSameEntry(edit.original, edit.entry);
}

/** Edits a row, or makes a new one. Only the fields that were changed are sent. */
export function useRowForm(table: OpenTable, row?: Row) {
  const { t } = useTranslation();
  const saving = useSaveRow(table, row?.ref);
  const { control, handleSubmit, getValues, setValue } = useForm<Fields>({ defaultValues: { edits: [] } });
  const hasChanges = useWatch({ control, compute: ({ edits }) => edits.some(isChanged) });
  const variants = row && 'key' in row.ref ? row.ref.variants : [];
  const columns = shownColumns(table).map(({ name }) => columnNamed(table, name, variants));
  // A second tap can come before the button is drawn as busy, or while the screen slides away.
  const isSent = useRef(false);
  const isOpen = useIsMounted();

  function fillKey(foreignKey: ForeignKey, values: string[]) {
    for (const [at, text] of values.entries()) {
      const index = columns.findIndex(({ name, generated }) => name === foreignKey.columns[at] && !generated);
      if (index < 0) continue;
      // A field that has not been drawn yet has no original, and is always sent.
      const original = getValues(`edits.${index}`)?.original ?? MISSING_ENTRY;
      setValue(`edits.${index}`, { original, entry: { choice: 'text', text } }, { shouldValidate: true });
    }
  }

  function send({ edits }: Fields, onSaved: () => void) {
    if (isSent.current) return;
    isSent.current = true;
    const changes = edits.flatMap((edit, index) => (isChanged(edit) ? [changeOf(columns[index], edit.entry)] : []));
    if (row && changes.length === 0) return onSaved();
    Keyboard.dismiss();
    saving.mutateAsync(changes, { onSuccess: onSaved }).then(announce, (error) => {
      isSent.current = false;
      if (!isOpen.current) showError(error);
    });
  }

  function announce(saved?: Row) {
    if (row) showSuccess(t('table.row.saved'));
    else showSuccess(t(saved ? 'table.row.addedFirst' : 'table.row.added'));
  }

  /** A text box with an error takes the focus, which scrolls it into view. A bit's control cannot. */
  function reportMissingBit({ edits }: FieldErrors<Fields>) {
    const column = columns.find(({ type }, index) => type.name === 'bit' && edits?.[index]);
    if (column) showError(t('table.record.bitRequired', { name: column.name }));
  }

  /** Only a field that is drawn can show an error, so `onUndrawn` gets the first required one that is not. */
  function save(onSaved: () => void, onUndrawn?: (index: number) => void) {
    const isRequired = (column: TableColumn) =>
      !row && !column.generated && newEntry(table, column).choice === 'missing';
    return handleSubmit((fields) => {
      const undrawn = columns.findIndex((column, index) => !fields.edits[index] && isRequired(column));
      if (undrawn < 0) send(fields, onSaved);
      else onUndrawn?.(undrawn);
    }, reportMissingBit)();
  }

  const form: RowForm = { table, row, columns, control, fillKey };
  return {
    form,
    hasChanges,
    isSaving: saving.isPending,
    failure: saving.error,
    save,
  };
}

function useIsMounted() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
