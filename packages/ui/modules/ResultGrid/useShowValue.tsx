import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, formatSqlType } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import { formatCount } from '@core/values/formatCount';
import { valueText } from '@core/values/valueText';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { useCopy } from '@ui/hooks/useCopy';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GridCell } from './cellText';
import { countPages, pageText } from './valuePages';

/** Shows a cell's full value in a sheet, with Copy. */
export function useShowValue() {
  const openSheet = useOpenSheet();
  return (cell: GridCell) => openSheet(() => <ValueSheet {...cell} />);
}

export interface ValueSheetProps extends Omit<GridCell, 'columnIndex'> {
  note?: string;
}

export function ValueSheet({ value, column, rowIndex, note }: ValueSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [page, setPage] = useState(0);
  const facts = [t('grid.value.row', { number: formatCount(rowIndex + 1) }), formatSqlType(column.type)];
  if (value instanceof Uint8Array) {
    facts.push(t('grid.value.bytes', counted(value.length)));
  } else if (value && ['text', 'xml'].includes(familyOf(column.type))) {
    facts.push(t('grid.value.characters', counted(value.length)));
  }
  // Plain bytes stay bytes, so that only the page in sight is turned into text.
  const shown = value && familyOf(column.type) !== 'binary' ? exactText(column.type, value) : value;

  return (
    <Sheet
      title={column.name || t('grid.noName')}
      footer={shown ? <ValueActions value={shown} page={page} onTurn={setPage} /> : null}
    >
      <Block>
        <Text variant="caption" color="textMuted">
          {facts.join(' · ')}
        </Text>
        {note ? <Banner tone="neutral" message={note} /> : null}
        {shown ? (
          <View style={[styles.value, { backgroundColor: colors.field }]}>
            <Text variant="mono" selectable>
              {pageText(shown, page)}
            </Text>
          </View>
        ) : (
          <Tag label={t(value === null ? 'grid.value.null' : 'grid.value.empty')} />
        )}
      </Block>
    </Sheet>
  );
}

interface ActionsProps {
  value: NonNullable<SqlValue>;
  page: number;
  onTurn(page: number): void;
}

function ValueActions({ value, page, onTurn }: ActionsProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const pages = countPages(value);
  return (
    <>
      {pages > 1 && (
        <>
          <IconButton
            outlined
            icon={ChevronLeft}
            label={t('grid.value.previous')}
            disabled={page === 0}
            onPress={() => onTurn(page - 1)}
          />
          <Text variant="caption">
            {t('grid.value.page', { page: formatCount(page + 1), pages: formatCount(pages) })}
          </Text>
          <IconButton
            outlined
            icon={ChevronRight}
            label={t('grid.value.next')}
            disabled={page === pages - 1}
            onPress={() => onTurn(page + 1)}
          />
        </>
      )}
      <Button grow icon={Copy} label={t('common.copy')} onPress={() => copy(valueText(value))} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { padding: space.md, borderRadius: radius.control },
});
