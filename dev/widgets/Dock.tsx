import { lightColors } from '@ui/theme/colors';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/** Picks the slot whose widgets the page shows. */
export function Dock({ slots, chosen, onChoose }: { slots: number[]; chosen: number; onChoose(slot: number): void }) {
  return (
    <View role="radiogroup" style={styles.dock}>
      {slots.map((slot) => (
        <Pressable
          key={slot}
          role="radio"
          aria-label={`Chart ${slot}`}
          aria-checked={slot === chosen}
          onPress={() => onChoose(slot)}
          style={[styles.slot, slot === chosen && styles.chosen]}
        >
          <Text style={[styles.number, slot === chosen && styles.chosenNumber]}>{slot}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    margin: 12,
    paddingVertical: 8,
    borderRadius: 24,
    backgroundColor: `${lightColors.surface}26`,
  },
  slot: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
  chosen: { backgroundColor: lightColors.surface },
  number: { fontSize: 17, fontWeight: '600', color: lightColors.onAccent },
  chosenNumber: { color: lightColors.accent },
});
