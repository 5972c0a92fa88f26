import { MAX_LOG_LINES, TIME_LIMIT_SECONDS } from '@core/services/scripts/limits';
import type { ScriptState } from '@core/services/scripts/ScriptRun';
import { formatCount } from '@core/values/formatCount';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

interface Props {
  state: ScriptState;
  onStop(): void;
  onPressLine(line: number): void;
}

/** Stop is here and not in Run's place, where a tap that came a moment late would run the script again. */
export function Log({ state, onStop, onPressLine }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { activity, ending, log } = state;

  return (
    <View style={[styles.panel, { borderColor: colors.divider }]}>
      <Block row>
        {activity !== 'over' && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Text variant="strong" aria-live="polite" style={styles.status}>
          {activity !== 'over' && t(`scripts.activity.${activity}`)}
          {ending && t(`scripts.ending.${ending.kind}`, { seconds: TIME_LIMIT_SECONDS })}
        </Text>
        {activity !== 'over' && (
          <Button icon={CircleStop} label={t('scripts.stop')} disabled={activity === 'stopping'} onPress={onStop} />
        )}
      </Block>
      {/* An inverted list rests at its end, so the newest line is the one in sight. */}
      <FlatList
        inverted
        role="log"
        data={[...log].reverse()}
        keyExtractor={(_, fromEnd) => String(log.length - fromEnd)}
        contentContainerStyle={styles.lines}
        ListHeaderComponent={<Notes state={state} onPressLine={onPressLine} />}
        renderItem={({ item }) => (
          <Text variant="mono" selectable style={styles.line}>
            {item}
          </Text>
        )}
      />
    </View>
  );
}

function Notes({ state: { isLogCut, ending, changes }, onPressLine }: Omit<Props, 'onStop'>) {
  const { t } = useTranslation();
  const line = ending?.kind === 'failed' ? ending.line : undefined;
  const goToLine = line ? { label: t('grid.results.goToLine', { line }), onPress: () => onPressLine(line) } : undefined;
  return (
    <Block>
      {isLogCut && <Banner tone="info" message={t('scripts.logCut', { amount: formatCount(MAX_LOG_LINES) })} />}
      {ending?.kind === 'notConnected' && <ErrorBanner error={ending.error} />}
      {ending?.kind === 'failed' && <Banner tone="danger" title={ending.message} action={goToLine} />}
      {changes && <Banner tone="warning" message={t(`scripts.changes.${changes}`)} />}
    </Block>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1.3, borderTopWidth: StyleSheet.hairlineWidth },
  status: { flex: 1 },
  lines: { flexGrow: 1, justifyContent: 'flex-end' },
  line: { paddingHorizontal: space.lg, paddingVertical: 2 },
});
