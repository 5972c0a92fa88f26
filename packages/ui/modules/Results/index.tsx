import type { Run, RunSet } from '@core/results/run';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultGrid } from '../ResultGrid';
import { Messages } from './Messages';
import { ResultTabs } from './ResultTabs';
import { Summary } from './Summary';

interface Props {
  run: Run;
  /** Icon buttons for the set that is shown, beside its row count. */
  actions?(set: RunSet): ReactNode;
  /** A button at the end of the tabs. */
  corner?: ReactNode;
  /** Adds a button to each error that names a line of the text. */
  onPressLine?(line: number): void;
}

/** A run's result sets and messages, a tab each. It fills its parent. Mount it anew for each run. */
export function Results({ run, actions, corner, onPressLine }: Props) {
  const colors = useColors();
  const errorCount = run.messages.filter(({ kind }) => kind === 'error').length;
  const messagesTab = run.resultSets.length;
  const needsAttention = errorCount > 0 || run.failure !== undefined || run.leftOut.resultSets > 0;
  const [tab, setTab] = useState(needsAttention ? messagesTab : 0);
  const set = run.resultSets.at(tab);
  const border = { borderColor: colors.divider };

  return (
    <View style={styles.fill}>
      <View style={[styles.bar, styles.tabs, border]}>
        <ResultTabs run={run} selected={tab} hasErrors={errorCount > 0} onSelect={setTab} />
        {corner}
      </View>
      {set ? (
        <ResultGrid key={tab} columns={set.columns} rows={set.rows} />
      ) : (
        <Messages run={run} onPressLine={onPressLine} />
      )}
      <View style={[styles.bar, styles.summary, border]}>
        <Summary run={run} set={set} errorCount={errorCount} />
        {set && actions?.(set)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { minHeight: TOUCH_TARGET, borderBottomWidth: StyleSheet.hairlineWidth },
  summary: { paddingLeft: space.lg },
});
