import { Text } from '@ui/components/Text';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function UnlockProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('sshKeys.passphrase.unlocking');
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.field }]}>
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: space.xs, borderRadius: radius.control, overflow: 'hidden' },
  done: { height: '100%' },
});
