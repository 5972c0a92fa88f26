import type { ChartType } from '@core/chart/design';
import type { ChartModel } from '@core/chart/model';
import { hintOf, messageOf } from '@core/ports/errors';
import { ProcedureNeedsTap } from '@core/services/charts/chartErrors';
import { Banner } from '@ui/components/Banner';
import { ChartView } from '@ui/modules/ChartView';
import { ChartMessage } from '@ui/modules/ChartView/ChartMessage';
import { Headline } from '@ui/modules/ChartView/Headline';
import { StateMessage } from '@ui/modules/ChartView/StateMessage';
import type { RowReading } from '@ui/service/charts';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PreviewNotes } from './PreviewNotes';

const SHARE_OF_SCREEN = 0.23;
const HEADLINE_HEIGHT = 92;

interface Props {
  model?: ChartModel;
  rowCount?: number;
  reading: RowReading;
  onChooseType(type: ChartType): void;
}

/** The chart as it would be saved. It gives its room to the keyboard. */
export function Preview({ model, rowCount, reading, onChooseType }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const height = Math.round(useSafeAreaFrame().height * SHARE_OF_SCREEN);
  const { error, isFetching } = reading;
  const halt = useHalt(reading);
  const ground = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View
      style={[styles.preview, ground, model && !isFetching && !error && styles.aboveNotes, isTyping && styles.hidden]}
    >
      {model && <Picture model={model} height={height} onChooseType={onChooseType} />}
      {model && <PreviewNotes notes={model.notes} rowCount={rowCount} />}
      {model && isFetching && <Banner tone="info" title={t('charts.builder.readingRest')} />}
      {model && halt && <Banner tone="warning" title={halt.message} action={halt.action} />}
      {!model && isFetching && <ChartMessage busy height={height} message={t('charts.noData.loading')} />}
      {!model && halt && <ChartMessage height={height} {...halt} />}
    </View>
  );
}

/** Why the rows have not come, and the button that fetches them. */
function useHalt({ error, isFetching, run }: RowReading) {
  const { t } = useTranslation();
  if (isFetching || !error) return undefined;
  if (error instanceof ProcedureNeedsTap) {
    const action = { label: t('charts.builder.procedure.action'), onPress: run };
    return { message: t('charts.builder.procedure.title'), hint: t('charts.builder.procedure.message'), action };
  }
  const action = { label: t('common.tryAgain'), onPress: run };
  return { failed: true, message: messageOf(error), hint: hintOf(error), action };
}

function Picture({ model, height, onChooseType }: Pick<Props, 'onChooseType'> & { model: ChartModel; height: number }) {
  if (model.kind === 'state') return <StateMessage state={model} height={height} onChooseType={onChooseType} />;
  if (model.type !== 'number') return <ChartView plot={model} height={height} />;
  return (
    <View style={[styles.number, { minHeight: height }]}>
      <Headline headline={model.headline} fontSize={34} />
      <ChartView plot={model} height={height - HEADLINE_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.lg, borderTopWidth: 1, borderBottomWidth: 1 },
  aboveNotes: { paddingBottom: space.xs },
  hidden: { display: 'none' },
  number: { justifyContent: 'center', gap: space.xs },
});
