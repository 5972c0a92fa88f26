import { declarationOf, type TableColumn, type TableDescription } from '@core/services/catalog/tableDescription';
import { ActionRow } from '@ui/components/ActionRow';
import { Row } from '@ui/components/Row';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
  table: TableDescription;
  column: TableColumn;
}

export function ColumnRow({ table, column, actions }: Props & { actions?: MenuAction[] }) {
  const { t } = useTranslation();
  const details = (
    <>
      <Text variant="mono" color="textMuted">
        {declarationOf(column)}
      </Text>
      {column.hasDefault && (
        <Text variant="mono" color="textMuted">
          DEFAULT {column.default ?? t('catalog.structure.hiddenDefault')}
        </Text>
      )}
      <Marks table={table} column={column} />
    </>
  );
  if (!actions) return <Row title={column.name}>{details}</Row>;
  return (
    <ActionRow title={column.name} actions={actions}>
      {details}
    </ActionRow>
  );
}

function Marks({ table, column }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog.structure.marks' });
  const holdsColumn = ({ columns }: { columns: string[] }) => columns.includes(column.name);
  const keys = table.uniqueKeys.filter(holdsColumn);
  return (
    <View style={styles.marks}>
      {keys.some((key) => key.isPrimary) && <Tag tone="info" icon={KeyRound} label={t('primaryKey')} />}
      {keys.some((key) => !key.isPrimary) && <Tag icon={KeyRound} label={t('unique')} />}
      {table.foreignKeys.filter(holdsColumn).map(({ name, referenced }) => (
        <Tag key={name} icon={Link} label={t('foreignKey', { ...referenced })} />
      ))}
      {column.generated && <Tag label={t(column.generated)} />}
      {column.isHidden && <Tag label={t('hidden')} />}
      {column.isMasked && <Tag label={t('masked')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
