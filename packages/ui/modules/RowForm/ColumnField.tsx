import { familyOf } from '@core/ports/sqlType';
import { isCut, type RowRef } from '@core/services/rows/row';
import { formatSize } from '@core/values/formatSize';
import { entryOf } from '@ui/modules/ValueField/entry';
import { useWholeValue } from '@ui/service/rows';
import { useTranslation } from 'react-i18next';
import { isFile } from './cellWords';
import { isTooLongToEdit, MAX_EDITED_BYTES, newEntry } from './edits';
import { GeneratedField, LoadingField, UntypedField } from './fixedFields';
import { TypedField } from './TypedField';
import type { FieldProps } from './useEntry';

/** The field that fits a column and what the row holds in it. */
export function ColumnField(props: FieldProps) {
  const { t } = useTranslation();
  const { table, row, columns } = props.form;
  const column = columns[props.index];
  const { type, generated } = column;

  if (generated) return <GeneratedField {...props} hint={t(`table.generated.${generated}`)} />;
  if (!row) return <TypedField {...props} original={newEntry(table, column)} />;

  const cell = row.cells[props.index];
  if (isFile(type, cell)) return <UntypedField {...props} hint={t('table.record.blob')} />;
  if (cell && familyOf(type) === 'spatial') return <UntypedField {...props} hint={t('table.record.shape')} />;
  if (isTooLongToEdit(cell)) {
    return <UntypedField {...props} hint={t('table.record.tooLong', { limit: formatSize(MAX_EDITED_BYTES) })} />;
  }
  if (isCut(cell)) return <WholeValueField {...props} rowRef={row.ref} />;
  return <TypedField {...props} original={entryOf(type, cell)} />;
}

/** Nothing can be typed until the whole value is here, so its start is never saved in its place. */
function WholeValueField({ rowRef, ...props }: FieldProps & { rowRef: RowRef }) {
  const { name, type } = props.form.columns[props.index];
  const whole = useWholeValue(props.form.table, rowRef, name);
  if (whole.data === undefined) return <LoadingField {...props} error={whole.error} onRetry={whole.refetch} />;
  return <TypedField {...props} original={entryOf(type, whole.data)} />;
}
