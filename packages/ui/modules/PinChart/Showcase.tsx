import type { Chart } from '@core/services/charts/chart';
import { SIZE_NAMES, type SizeName, USUAL_SIZES } from '@core/services/widgets/face/face';
import { widgetChartOf } from '@core/services/widgets/widgetContent';
import { useTheme } from '@react-navigation/native';
import { Segmented } from '@ui/components/Segmented';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { WidgetPreview } from '../WidgetPreview';

/** The chart's widget on a patch of wallpaper, in the size that the user picks. */
export function Showcase({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { dark } = useTheme();
  const [sizeName, setSizeName] = useState<SizeName>('medium');
  const room = useSafeAreaFrame().width - 2 * (space.lg + space.md);
  const { width, height } = USUAL_SIZES[sizeName];
  const options = SIZE_NAMES.map((value) => ({ value, label: t(`widgets.size.${value}`) }));
  return (
    <>
      <View style={[styles.wallpaper, { backgroundColor: colors.accentSoft }]}>
        <WidgetPreview
          content={widgetChartOf(chart)}
          size={{ width: Math.min(width, room), height }}
          isDark={dark}
          now={new Date()}
        />
      </View>
      <Segmented<SizeName> label={t('widgets.size.label')} options={options} value={sizeName} onChange={setSizeName} />
    </>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', paddingVertical: space.lg, borderRadius: radius.control },
});
