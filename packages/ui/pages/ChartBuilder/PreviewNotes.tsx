import type { ChartNote } from '@core/chart/model';
import { counted } from '@ui/assets/i18n/counted';
import { Block } from '@ui/components/Block';
import { Icon } from '@ui/components/Icon';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { Notes } from '@ui/modules/ChartView/Notes';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** It keeps its height whatever the notes, so that the choices below never move under the finger. */
export function PreviewNotes({ notes, rowCount }: { notes: ChartNote[]; rowCount?: number }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  const showAll = () =>
    openSheet(() => (
      <Sheet title={t('charts.builder.notes')}>
        <Block>
          <Notes notes={notes} />
        </Block>
      </Sheet>
    ));

  if (notes.length === 0) {
    return (
      <View style={styles.line}>
        <Text variant="caption" color="textMuted">
          {rowCount === undefined ? t('charts.builder.lastData') : t('charts.builder.rows', counted(rowCount))}
        </Text>
      </View>
    );
  }

  const color = notes.some(({ badge }) => badge) ? 'warning' : 'textMuted';
  return (
    <Touchable onPress={showAll} style={styles.line}>
      <Text variant="caption" color={color} numberOfLines={2} style={styles.text}>
        {notes.map(({ text }) => text).join(' ')}
      </Text>
      <Icon glyph={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
