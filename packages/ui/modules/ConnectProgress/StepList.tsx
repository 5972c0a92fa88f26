import type { ConnectStep } from '@core/services/links/linkStatus';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { wordStep } from './stepWords';

const MARK_SIZE = 24;

/** The steps of connecting, strung on a line that fills as they end. */
export function StepList({ steps }: { steps: ConnectStep[] }) {
  if (steps.length === 0) return null;
  return (
    <View role="list">
      {steps.map((step, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a stage repeats after a redirect, so only its place tells it apart
        <Step key={index} step={step} isFirst={index === 0} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function Step({ step, isFirst, isLast }: { step: ConnectStep; isFirst: boolean; isLast: boolean }) {
  const { t } = useTranslation();
  const { state } = step;
  const { name, figure, whole } = wordStep(t, step);

  return (
    <View accessible role="listitem" aria-label={whole} style={styles.step}>
      <View style={styles.track}>
        <Line hidden={isFirst} filled={state !== 'waiting'} />
        <Mark state={state} />
        <Line hidden={isLast} filled={state === 'done'} />
      </View>
      <Text color={state === 'waiting' ? 'textMuted' : 'text'} style={styles.name}>
        {name}
      </Text>
      <Text variant="mono" color="textMuted" style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

function Line({ hidden, filled }: { hidden: boolean; filled: boolean }) {
  const colors = useColors();
  return <View style={[styles.line, !hidden && { backgroundColor: filled ? colors.accent : colors.divider }]} />;
}

function Mark({ state }: Pick<ConnectStep, 'state'>) {
  const colors = useColors();
  if (state === 'running') return <ActivityIndicator aria-hidden color={colors.accent} style={styles.mark} />;
  if (state === 'waiting') return <View style={[styles.mark, { borderWidth: 2, borderColor: colors.outlineMuted }]} />;
  return (
    <View style={[styles.mark, { backgroundColor: state === 'done' ? colors.accent : colors.danger }]}>
      <Icon glyph={state === 'done' ? Check : X} color="onAccent" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1, paddingVertical: space.sm - 1 },
  figure: { alignSelf: 'center' },
});
