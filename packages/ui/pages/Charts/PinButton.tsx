import type { Chart } from '@core/services/charts/chart';
import { IconButton } from '@ui/components/IconButton';
import { usePinChart } from '@ui/modules/PinChart';
import { radius } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function PinButton({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openPin = usePinChart();
  const { title, isPinned } = chart;
  return (
    <View>
      {isPinned && <View style={[styles.ground, { backgroundColor: colors.accentSoft }]} />}
      <IconButton
        icon={Pin}
        color={isPinned ? 'accent' : 'textMuted'}
        label={t(isPinned ? 'charts.titleIsPinned' : 'charts.pinTitle', { title })}
        onPress={() => openPin(chart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 6, borderRadius: radius.control },
});
