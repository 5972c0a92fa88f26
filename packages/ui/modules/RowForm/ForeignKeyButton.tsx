import type { ForeignKey } from '@core/services/catalog/tableDescription';
import { IconButton } from '@ui/components/IconButton';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ForeignKeySheet } from './ForeignKeySheet';
import type { RowForm } from './useRowForm';

interface Props {
  form: RowForm;
  column: string;
  foreignKey: ForeignKey;
}

export function ForeignKeyButton({ form, column, foreignKey }: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  async function pick() {
    const values = await openSheet<string[]>((close) => (
      <ForeignKeySheet connectionId={form.table.connectionId} foreignKey={foreignKey} onPick={close} />
    ));
    if (values) form.fillKey(foreignKey, values);
  }

  const label = t('table.picker.open', { column, table: foreignKey.referenced.name });
  return <IconButton outlined icon={Search} label={label} onPress={pick} />;
}
