import type { ColorTag } from '@core/services/connections/connection';
import { radius, TOUCH_TARGET } from '@ui/theme/metrics';
import { useTagColors } from '@ui/theme/useTagColors';
import Database from 'lucide-react-native/icons/database';
import { StyleSheet, View } from 'react-native';

/** A connection's mark in a list. */
export function ColorTile({ colorTag }: { colorTag: ColorTag }) {
  const { ink, ground } = useTagColors()[colorTag];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: ground }]}>
      <Database color={ink} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
