import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  symbols: readonly string[];
  action?: ReactNode;
  onKey(symbol: string): void;
  onHide(): void;
}

/** The symbols that a phone's keyboard keeps two taps away. */
export function KeyRow({ symbols, action, onKey, onHide }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const border = { borderColor: colors.outlineMuted };
  return (
    <View style={[styles.row, border, { backgroundColor: colors.field }]}>
      <IconButton icon={KeyboardOff} color="textMuted" label={t('editor.hideKeyboard')} onPress={onHide} />
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        {symbols.map((symbol) => (
          <Touchable
            key={symbol}
            aria-label={t('editor.insert', { symbol })}
            onPress={() => onKey(symbol)}
            style={[styles.key, border]}
          >
            <Text variant="mono" maxFontSizeMultiplier={1.4} style={styles.symbol}>
              {symbol}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  key: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
  symbol: { fontSize: 18, lineHeight: 24 },
});
