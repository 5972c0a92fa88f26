import type { OpenTable } from '@core/services/rows/RowService';
import type { Row } from '@core/services/rows/row';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { ColumnField } from '@ui/modules/RowForm/ColumnField';
import { keyWords } from '@ui/modules/RowForm/cellWords';
import { SaveButton } from '@ui/modules/RowForm/SaveButton';
import { useRowForm } from '@ui/modules/RowForm/useRowForm';
import { StructureButton } from '@ui/modules/StructurePanel';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

/** More than a screen holds. The rest of a wide table's fields follow without holding up the first paint. */
const FIRST_FIELDS = 12;

export function Editor({ table, row }: { table: OpenTable; row?: Row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, hasChanges, isSaving, failure, save } = useRowForm(table, row);
  const fieldCount = useDeferredValue(form.columns.length, FIRST_FIELDS);
  // What has been sent can no longer be discarded.
  const { allowLeaving } = useDiscardGuard(hasChanges && !isSaving);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={table.name}
      subtitle={row ? keyWords(row.ref) : t('table.record.new')}
      actions={<StructureButton connectionId={table.connectionId} table={table} />}
      footer={<SaveButton isSaving={isSaving} failure={failure} onPress={() => save(leave)} />}
    >
      <LinkNotice connectionId={table.connectionId} />
      <Block>
        {form.columns.slice(0, fieldCount).map(({ name }, index) => (
          <ColumnField key={name} form={form} index={index} />
        ))}
      </Block>
    </ScrollScreen>
  );
}
