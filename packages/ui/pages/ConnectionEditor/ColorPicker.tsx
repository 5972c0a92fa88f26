import { COLOR_TAGS, type ColorTag } from '@core/services/connections/connection';
import { Labelled } from '@ui/components/Field/Labelled';
import { Touchable } from '@ui/components/Touchable';
import { radius, TOUCH_TARGET } from '@ui/theme/metrics';
import { useTagColors } from '@ui/theme/useTagColors';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const DOT_SIZE = 26;

export function ColorPicker({ value, onChange }: { value: ColorTag; onChange(colorTag: ColorTag): void }) {
  const { t } = useTranslation();
  const tagColors = useTagColors();
  const label = t('connections.form.colorTag');

  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {COLOR_TAGS.map((colorTag) => {
          const { ink, ground } = tagColors[colorTag];
          const chosen = colorTag === value;
          return (
            <Touchable
              key={colorTag}
              role="radio"
              aria-label={t(`connections.colors.${colorTag}`)}
              aria-checked={chosen}
              onPress={() => onChange(colorTag)}
              style={[styles.swatch, chosen && { backgroundColor: ground }]}
            >
              <View style={[styles.dot, { backgroundColor: ink }]}>
                {chosen && <Check color={ground} size={16} strokeWidth={3} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', maxWidth: 400 },
  swatch: { padding: (TOUCH_TARGET - DOT_SIZE) / 2, borderRadius: radius.control },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
