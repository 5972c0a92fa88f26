import type { OpenTable } from '@core/services/rows/RowService';
import type { FilterRule, RowQuery } from '@core/services/rows/rowQuery';
import { hashKey } from '@tanstack/react-query';
import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterSheet } from './FilterSheet';
import { ruleWords } from './ruleWords';

interface Props {
  table: OpenTable;
  query: RowQuery;
  onChange(change: RowQuery): void;
}

/** The rules that choose the rows, and their sort, whose column may be out of sight. */
export function FilterBar({ table, query: { filters = [], sort }, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const openSheet = useOpenSheet();

  async function edit(old?: FilterRule) {
    const rule = await openSheet<FilterRule>((close) => <FilterSheet table={table} rule={old} onApply={close} />);
    if (!rule) return;
    const others = filters.filter((other) => other !== old && hashKey([other]) !== hashKey([rule]));
    onChange({ filters: [...others, rule] });
  }

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.bar} contentContainerStyle={styles.chips}>
      <Touchable onPress={() => edit()} style={[styles.add, { borderColor: colors.outlineMuted }]}>
        <Icon glyph={ListFilter} size={18} />
        <Text variant="label">{t('table.filter.add')}</Text>
      </Touchable>
      {filters.map((rule) => (
        <Chip
          key={hashKey([rule])}
          text={ruleWords(rule)}
          onPress={() => edit(rule)}
          onRemove={() => onChange({ filters: filters.filter((other) => other !== rule) })}
        />
      ))}
      {sort && (
        <Chip
          text={t(sort.isDescending ? 'table.filter.descending' : 'table.filter.ascending', { column: sort.column })}
          onPress={() => onChange({ sort: { ...sort, isDescending: !sort.isDescending } })}
          onRemove={() => onChange({ sort: undefined })}
        />
      )}
    </ScrollView>
  );
}

function Chip({ text, onPress, onRemove }: { text: string; onPress(): void; onRemove(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.accentSoft }]}>
      <Touchable onPress={onPress} style={styles.rule}>
        <Text variant="mono" numberOfLines={2}>
          {text}
        </Text>
      </Touchable>
      <IconButton icon={X} label={t('table.filter.remove', { rule: text })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Two and a half lines of chips, so that it shows when there are more to scroll to.
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: 2.5 * (TOUCH_TARGET + space.sm) },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  add: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  chip: { maxWidth: '100%', flexDirection: 'row', borderRadius: radius.control },
  rule: { flexShrink: 1, justifyContent: 'center', paddingLeft: space.md, borderRadius: radius.control },
});
