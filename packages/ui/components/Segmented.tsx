import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four short choices, all in sight. The label is for screen readers. */
export function Segmented<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  const chosenStyle = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.field }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && chosenStyle]}
          >
            <Text variant="label" color={chosen ? 'text' : 'textMuted'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
