import { placeAt } from '@core/services/completion/placeAt';
import type { Suggestion } from '@core/services/completion/suggest';
import type { Vocabulary } from '@core/services/completion/Vocabulary';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import type { CodeText } from '@ui/modules/CodeInput/useCodeText';
import { useSuggestions } from '@ui/service/completion';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  connectionId: string;
  vocabulary: Vocabulary;
  code: CodeText;
}

/** It keeps its height while empty, so that the text does not jump. */
export function CompletionRow({ connectionId, vocabulary, code }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  // Deferred, so that a keystroke is drawn first.
  const text = useDeferredValue(code.text);
  const cursor = useDeferredValue(code.selection.end);
  const suggestions = useSuggestions(connectionId, vocabulary, text, cursor);

  function accept(suggestion: Suggestion) {
    // The row may be a keystroke behind.
    const place = placeAt(code.text, code.selection.end);
    if (place) code.insert(suggestion.text, place.range);
  }

  return (
    <View role="toolbar" aria-label={t('editor.suggestions')} style={[styles.row, { borderColor: colors.divider }]}>
      {!code.hasSelection && (
        <ScrollView
          key={suggestions[0]?.text}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion.text}
              aria-label={t('editor.insert', { symbol: suggestion.text })}
              onPress={() => accept(suggestion)}
              style={styles.suggestion}
            >
              <Text variant="mono" color={suggestion.isKeyword ? 'textMuted' : 'accent'} maxFontSizeMultiplier={1.4}>
                {suggestion.text}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TOUCH_TARGET, paddingLeft: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  suggestion: { minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
});
