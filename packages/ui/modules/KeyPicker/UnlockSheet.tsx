import { Button } from '@ui/components/Button';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import type { Unlocking } from '@ui/service/sshKeys';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnlockProgress } from './UnlockProgress';

interface Props extends Omit<ComponentProps<typeof FormSheet>, 'footer'> {
  unlocking: Unlocking;
  submitLabel: string;
  onSubmit(): void;
}

/** A sheet whose main action may unlock a key. Meanwhile its footer shows the progress and Cancel. */
export function UnlockSheet({ unlocking, submitLabel, onSubmit, ...sheet }: Props) {
  const { t } = useTranslation();
  const { fraction, isPending, cancel } = unlocking;
  const footer =
    fraction === undefined ? (
      <Button grow kind="primary" label={submitLabel} busy={isPending} onPress={onSubmit} />
    ) : (
      <>
        <View style={styles.progress}>
          <UnlockProgress fraction={fraction} />
        </View>
        <Button label={t('common.cancel')} onPress={cancel} />
      </>
    );
  return <FormSheet {...sheet} footer={footer} />;
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center' },
});
