import { familyOf } from '@core/ports/sqlType';
import { ValueField } from '@ui/modules/ValueField';
import type { Entry } from '@ui/modules/ValueField/entry';
import { useTranslation } from 'react-i18next';
import { foreignKeyOf, offersOf } from './edits';
import { ForeignKeyButton } from './ForeignKeyButton';
import { type FieldProps, useEntry } from './useEntry';

export function TypedField({ original, ...props }: FieldProps & { original: Entry }) {
  const { t } = useTranslation();
  const { form, index, autoFocus } = props;
  const column = form.columns[index];
  const field = useEntry(props, original);
  const foreignKey = foreignKeyOf(form.table, column);
  const bytesHint = ['binary', 'spatial'].includes(familyOf(column.type)) ? t('table.record.bytes') : undefined;

  return (
    <ValueField
      {...field}
      name={column.name}
      type={column.type}
      offers={offersOf(form.table, column)}
      defaultText={column.default}
      hint={column.isMasked && form.row ? t('table.record.masked') : bytesHint}
      autoFocus={autoFocus && !foreignKey}
      accessory={foreignKey && <ForeignKeyButton form={form} column={column.name} foreignKey={foreignKey} />}
    />
  );
}
