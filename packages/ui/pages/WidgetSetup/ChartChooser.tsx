import type { Chart } from '@core/services/charts/chart';
import { CORNER_RADIUS, USUAL_SIZES } from '@core/services/widgets/face/face';
import { widgetChartOf } from '@core/services/widgets/widgetContent';
import { useTheme } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { EmptyState } from '@ui/components/EmptyState';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { IconButton } from '@ui/components/IconButton';
import { List } from '@ui/components/List';
import { Loaded } from '@ui/components/Loaded';
import { Text } from '@ui/components/Text';
import { WidgetPreview } from '@ui/modules/WidgetPreview';
import { useCharts } from '@ui/service/charts';
import { usePin } from '@ui/service/widgets';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

const WIDEST_CHOICE = 420;
const OUTLINE = 1;

export interface ChooserProps {
  widgetId: number;
  onDone(result: 'ok' | 'cancel'): void;
}

/** Offers every chart as the widget that it would be. Choosing one pins it. */
export function ChartChooser({ widgetId, onDone }: ChooserProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const charts = useCharts();
  const pin = usePin();
  const choose = (chartId: string) => pin.mutate({ chartId, widgetId }, { onSuccess: () => onDone('ok') });

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <Block row>
        <Text role="heading" variant="largeTitle" style={styles.fill}>
          {t('widgets.setup.title')}
        </Text>
        <IconButton outlined icon={X} label={t('common.cancel')} onPress={() => onDone('cancel')} />
      </Block>
      {pin.error && (
        <Block>
          <ErrorBanner error={pin.error} />
        </Block>
      )}
      <Loaded query={charts}>
        {({ records }) =>
          records.length === 0 ? (
            <EmptyState icon={ChartColumn} title={t('widgets.setup.empty')} message={t('widgets.setup.emptyHint')} />
          ) : (
            <List
              data={records}
              initialNumToRender={5}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => <Choice chart={item} onPress={() => choose(item.id)} />}
            />
          )
        }
      </Loaded>
    </SafeAreaView>
  );
}

function Choice({ chart, onPress }: { chart: Chart; onPress(): void }) {
  const colors = useColors();
  const { dark } = useTheme();
  const width = Math.min(useSafeAreaFrame().width - 2 * space.lg, WIDEST_CHOICE) - 2 * OUTLINE;
  return (
    <Pressable
      role="button"
      aria-label={chart.title}
      onPress={onPress}
      style={({ pressed }) => [styles.choice, { borderColor: colors.divider }, pressed && styles.pressed]}
    >
      <WidgetPreview
        content={widgetChartOf(chart)}
        size={{ ...USUAL_SIZES.medium, width }}
        isDark={dark}
        now={new Date()}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  choice: { borderWidth: OUTLINE, borderRadius: CORNER_RADIUS + OUTLINE },
  pressed: { opacity: 0.6 },
});
