import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface Props {
  isSaving: boolean;
  failure: Error | null;
  onPress(): void;
}

/** For a footer. The last refusal stays above the button, and gives its room to the keyboard. */
export function SaveButton({ isSaving, failure, onPress }: Props) {
  const { t } = useTranslation();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      {failure && !isTyping && (
        <ScrollView alwaysBounceVertical={false} style={styles.failure}>
          <ErrorBanner error={failure} />
        </ScrollView>
      )}
      <Button grow kind="primary" label={t('common.save')} busy={isSaving} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { width: '100%', maxHeight: 180 },
});
