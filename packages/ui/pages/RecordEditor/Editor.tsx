import type { OpenTable } from '@core/services/rows/RowService';
import type { Row } from '@core/services/rows/row';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import type { HeaderProps } from '@ui/components/Screen/Header';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { ColumnField } from '@ui/modules/RowForm/ColumnField';
import { SaveButton } from '@ui/modules/RowForm/SaveButton';
import { useRowForm } from '@ui/modules/RowForm/useRowForm';
import { StructureButton } from '@ui/modules/StructurePanel';
import { memo, useEffect, useEffectEvent, useState } from 'react';

/** More than a screen holds. The rest of a wide table's fields are drawn as the user nears them. */
const FIELDS_AT_A_TIME = 16;

/** Adding fields leaves those above them as they are. */
const Field = memo(ColumnField);

export function Editor({ header, table, row }: { header: HeaderProps; table: OpenTable; row?: Row }) {
  const navigation = useNavigation();
  const { form, hasChanges, isSaving, failure, save } = useRowForm(table, row);
  const [fieldCount, setFieldCount] = useState(FIELDS_AT_A_TIME);
  const [missingIndex, setMissingIndex] = useState<number>();
  // What has been sent can no longer be discarded.
  const { allowLeaving } = useDiscardGuard(hasChanges && !isSaving);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  function drawMissing(index: number) {
    setFieldCount(index + FIELDS_AT_A_TIME);
    setMissingIndex(index);
  }

  const submit = () => save(leave, drawMissing);
  const drawMore = () => setFieldCount(fieldCount + FIELDS_AT_A_TIME);

  // Once the missing field is drawn, the form's own check marks it and moves the focus there.
  const checkAgain = useEffectEvent(submit);
  useEffect(() => {
    if (missingIndex !== undefined) checkAgain();
  }, [missingIndex]);

  return (
    <ScrollScreen
      {...header}
      actions={<StructureButton connectionId={table.connectionId} table={table} />}
      footer={<SaveButton isSaving={isSaving} failure={failure} onPress={submit} />}
      onNearEnd={fieldCount < form.columns.length ? drawMore : undefined}
    >
      <LinkNotice connectionId={table.connectionId} shownError={failure} />
      <Block>
        {form.columns.slice(0, fieldCount).map(({ name }, index) => (
          <Field key={name} form={form} index={index} />
        ))}
      </Block>
    </ScrollScreen>
  );
}
