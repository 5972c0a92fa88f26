import type { PlanRow } from '@core/services/plans/layOutPlan';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Branches } from './Branches';

export function OperatorRow({ row, lastLane }: { row: PlanRow; lastLane: number }) {
  const { t } = useTranslation();
  const { name, purpose, object, estimatedRows, warnings } = row.operator;
  const rows = estimatedRows !== undefined && t('plan.rows', counted(Math.round(estimatedRows)));
  return (
    <View accessible role="listitem" style={styles.row}>
      <Branches row={row} lastLane={lastLane} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.fill}>
            {name}
          </Text>
          {row.parentLane !== undefined && (
            <Text variant="strong" color={row.isCostliest ? 'warning' : 'textMuted'}>
              {Math.round(row.share * 100)}%
            </Text>
          )}
        </View>
        {object ? <Text variant="mono">{object}</Text> : null}
        <View style={styles.line}>
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {[purpose, rows].filter(Boolean).join(' · ')}
          </Text>
          {row.isCostliest && <Tag tone="warning" icon={Flame} label={t('plan.costliest')} />}
        </View>
        {warnings.map((warning) => (
          <Banner key={warning} tone="warning" message={warning} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  words: { flex: 1, gap: 2, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  fill: { flex: 1 },
});
