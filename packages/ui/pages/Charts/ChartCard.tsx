import type { Chart } from '@core/services/charts/chart';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@ui/components/IconButton';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { ChartView } from '@ui/modules/ChartView';
import { Headline } from '@ui/modules/ChartView/Headline';
import { Panel } from '@ui/modules/ChartView/Panel';
import { StateMessage } from '@ui/modules/ChartView/StateMessage';
import { NoData } from '@ui/modules/SavedChart/NoData';
import { useChartActions } from '@ui/modules/SavedChart/useChartActions';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardStatus } from './CardStatus';
import { PinButton } from './PinButton';

const CHART_HEIGHT = 128;
const SPARKLINE_HEIGHT = 56;
const MAX_SHAPES = 400;

export function ChartCard({ chart, onReorder }: { chart: Chart; onReorder?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const { edit, duplicate, copyLink, remove } = useChartActions(chart);
  const reorder = onReorder ? [{ label: t('charts.reorder.title'), icon: ArrowUpDown, onPress: onReorder }] : [];

  return (
    <Panel style={styles.panel}>
      <Touchable onPress={() => navigation.navigate('Chart', { chartId: chart.id })} style={styles.content}>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {chart.title}
        </Text>
        <SmallChart chart={chart} />
        <CardStatus chart={chart} />
      </Touchable>
      <View style={styles.buttons}>
        <PinButton chart={chart} />
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={t('common.moreFor', { name: chart.title })}
          onPress={() => openMenu(chart.title, [edit, duplicate, copyLink, ...reorder, remove])}
        />
      </View>
    </Panel>
  );
}

function SmallChart({ chart }: { chart: Chart }) {
  const model = chart.data?.model;
  if (!model) return <NoData chart={chart} height={CHART_HEIGHT} />;
  if (model.kind === 'state') return <StateMessage state={model} height={CHART_HEIGHT} />;
  const isNumber = model.type === 'number';
  return (
    <>
      <View style={styles.headline}>
        <Headline headline={model.headline} fontSize={isNumber ? 36 : 24} />
      </View>
      <ChartView plot={model} height={isNumber ? SPARKLINE_HEIGHT : CHART_HEIGHT} maxShapes={MAX_SHAPES} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  content: { gap: space.md, padding: space.lg },
  title: { marginRight: 2 * TOUCH_TARGET - space.sm },
  headline: { marginTop: -space.sm },
  buttons: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'row' },
});
