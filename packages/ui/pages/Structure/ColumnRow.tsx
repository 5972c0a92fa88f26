import { declarationOf, type TableColumn, type TableDescription } from '@core/services/catalog/tableDescription';
import { IconButton } from '@ui/components/IconButton';
import { type MenuAction, useMenu } from '@ui/components/Sheet/useMenu';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
  table: TableDescription;
  column: TableColumn;
}

/** Unlike a `Row`'s title, the name is never cut: long names often differ only at the end. */
export function ColumnRow({ table, column, actions }: Props & { actions?: MenuAction[] }) {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const { name } = column;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{name}</Text>
        <Text variant="mono" color="textMuted">
          {declarationOf(column)}
        </Text>
        {column.hasDefault && (
          <Text variant="mono" color="textMuted">
            DEFAULT {column.default ?? t('catalog.structure.hiddenDefault')}
          </Text>
        )}
        <Marks table={table} column={column} />
      </View>
      {actions && (
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={t('common.moreFor', { name })}
          onPress={() => showMenu(name, actions)}
        />
      )}
    </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
