import type { Run } from '@core/results/run';
import { formatCount } from '@core/values/formatCount';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

interface Props {
  run: Run;
  /** The index of a result set. Messages come after the last. */
  selected: number;
  hasErrors: boolean;
  onSelect(tab: number): void;
}

/** The result sets' tabs scroll, and Messages stays in sight. */
export function ResultTabs({ run, selected, hasErrors, onSelect }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const setCount = run.resultSets.length;
  const messageCount = run.messages.filter(({ kind }) => kind !== 'rowCount').length;
  return (
    <View role="tablist" style={styles.tabs}>
      <FlatList
        horizontal
        data={run.resultSets}
        showsHorizontalScrollIndicator={false}
        style={[styles.sets, setCount > 1 && styles.ruled, { borderColor: colors.outlineMuted }]}
        renderItem={({ index }) => (
          <Tab
            label={setCount === 1 ? t('grid.results.only') : t('grid.results.numbered', { number: index + 1 })}
            selected={index === selected}
            onPress={() => onSelect(index)}
          />
        )}
      />
      <Tab label={t('grid.results.messages')} selected={selected === setCount} onPress={() => onSelect(setCount)}>
        {messageCount > 0 && (
          <View>
            <Tag label={formatCount(messageCount)} tone={hasErrors ? 'danger' : 'info'} />
          </View>
        )}
      </Tab>
    </View>
  );
}

interface TabProps {
  label: string;
  selected: boolean;
  onPress(): void;
  children?: ReactNode;
}

function Tab({ label, selected, onPress, children }: TabProps) {
  const colors = useColors();
  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Text variant="label" color={selected ? 'accent' : 'textMuted'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {children}
      {selected && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row', paddingLeft: space.xs },
  sets: { flexGrow: 0, flexShrink: 1 },
  ruled: { borderRightWidth: StyleSheet.hairlineWidth },
  tab: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  underline: { position: 'absolute', left: space.md, right: space.md, bottom: 0, height: 3 },
});
