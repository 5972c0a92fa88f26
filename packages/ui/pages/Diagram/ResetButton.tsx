import { Button } from '@ui/components/Button';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { space } from '@ui/theme/metrics';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Lies over a corner of a diagram whose tables have been moved. */
export function ResetButton({ onReset }: { onReset(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'diagram.reset' });
  const confirm = useConfirm();

  async function askAndReset() {
    const question = { title: t('title'), message: t('message'), confirmLabel: t('confirm'), destructive: true };
    if (await confirm(question)) onReset();
  }

  return (
    <View style={styles.corner}>
      <Button icon={Undo} label={t('action')} onPress={askAndReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.lg, bottom: space.md },
});
