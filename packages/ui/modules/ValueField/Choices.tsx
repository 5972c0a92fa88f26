import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Choice, choiceOf, type Entry } from './entry';

interface Props {
  name: string;
  choices: Choice[];
  entry: Entry;
  onChange(entry: Entry): void;
}

/** What a field can hold in place of typed text. A second tap on the chosen one brings the text back. */
export function Choices({ name, choices, entry, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const chosenStyle = { backgroundColor: colors.text, borderColor: colors.text };

  return (
    <View style={styles.row}>
      {choices.map((choice) => {
        const isChosen = choice === choiceOf(entry);
        const word = t(`valueField.choice.${choice}`);
        return (
          <Touchable
            key={choice}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={t('valueField.choiceFor', { choice: word, name })}
            onPress={() => onChange({ ...entry, choice: isChosen ? 'text' : choice })}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen ? chosenStyle : { borderColor: colors.outlineMuted }]}>
              <Text variant="caption" color={isChosen ? 'background' : 'textMuted'}>
                {word}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: 'auto', gap: space.xs },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.control },
  chip: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderWidth: 1, borderRadius: radius.control },
});
