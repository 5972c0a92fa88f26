import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { type Glyph, Icon } from './Icon';

const STONES = 'M28 104V68a60 60 0 0 1 120 0v36Z';
const MOUTH = 'M46 104V68a42 42 0 0 1 84 0v36Z';
const JOINTS = 'M28 86h18M28 68h18M36 38l15.6 9M58 16l9 15.6M88 8v18M118 16l-9 15.6M140 38l-15.6 9M130 68h18M130 86h18';
const GROUND = 'M4 104h168';
const WATER = 'M48 117q10-6 20 0t20 0t20 0t20 0M28 130q10-6 20 0t20 0t20 0t20 0t20 0t20 0';

/** Culvert's drawing: a stone arch with an icon in its mouth. It runs dry when something has failed. */
export function Arch({ icon, dry }: { icon: Glyph; dry?: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={176} height={dry ? 112 : 138}>
        <G stroke={colors.outline} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={STONES} fill={colors.surface} />
          <Path d={MOUTH} fill={dry ? colors.field : colors.accentSoft} />
          <Path d={JOINTS} />
          <Path d={GROUND} />
          {!dry && <Path d={WATER} stroke={colors.accent} strokeWidth={3} />}
        </G>
      </Svg>
      <View style={styles.mouth}>
        <Icon glyph={icon} color={dry ? 'textMuted' : 'accent'} size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mouth: { position: 'absolute', left: 70, top: 52 },
});
