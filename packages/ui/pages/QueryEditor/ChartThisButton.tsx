import type { RunSet } from '@core/results/run';
import type { Draft } from '@core/services/editor/Draft';
import type { EditorState } from '@core/services/editor/EditorSession';
import { resultToChart } from '@core/services/editor/resultToChart';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { showError } from '@ui/components/Toast';
import { Touchable } from '@ui/components/Touchable';
import { useChartThis } from '@ui/modules/ChartThis';
import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface Props {
  set: RunSet;
  state: EditorState;
  draft: Draft;
}

export function ChartThisButton({ set, state: { run, origin }, draft }: Props) {
  const { t } = useTranslation();
  const chartThis = useChartThis();

  function openBuilder() {
    const edited = draft.state.current();
    if (!run || !origin || !edited.connectionId) return;
    try {
      chartThis({ ...resultToChart(set, run, origin, edited), connectionId: edited.connectionId });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Touchable onPress={openBuilder} style={styles.button}>
      <Icon glyph={ChartColumn} color="accent" size={18} />
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
        {t('queries.chartThis')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
