import type { OpenTable } from '@core/services/rows/RowService';
import type { Row } from '@core/services/rows/row';
import { Block } from '@ui/components/Block';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { ColumnField } from '@ui/modules/RowForm/ColumnField';
import { keyWords } from '@ui/modules/RowForm/cellWords';
import { foreignKeyOf } from '@ui/modules/RowForm/edits';
import { SaveButton } from '@ui/modules/RowForm/SaveButton';
import { useRowForm } from '@ui/modules/RowForm/useRowForm';

interface Props {
  table: OpenTable;
  row: Row;
  /** Of the column. */
  index: number;
  onClose(): void;
}

/** Edits one cell over the grid. The rest of a composite foreign key comes along, since its picker fills them all. */
export function CellEditor({ table, row, index, onClose }: Props) {
  const { form, hasChanges, isSaving, failure, save } = useRowForm(table, row);
  const column = form.columns[index];
  const names = foreignKeyOf(table, column)?.columns ?? [column.name];

  return (
    <FormSheet
      title={keyWords(row.ref)}
      hasChanges={hasChanges && !isSaving}
      firm={hasChanges}
      footer={<SaveButton isSaving={isSaving} failure={failure} onPress={() => save(onClose)} />}
    >
      <Block>
        {form.columns.map(
          ({ name }, at) =>
            names.includes(name) && <ColumnField key={name} form={form} index={at} autoFocus={at === index} />,
        )}
      </Block>
    </FormSheet>
  );
}
