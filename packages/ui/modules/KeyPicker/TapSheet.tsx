import { hasCode } from '@core/ports/errors';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Icon } from '@ui/components/Icon';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Nfc from 'lucide-react-native/icons/nfc';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props<Result> {
  keyName: string;
  tap(signal: AbortSignal): Promise<Result>;
  /** Without a result when the user cancels. */
  onDone(result?: Result): void;
}

/** Keeps the NFC reader on while it is open and shows no failure. */
export function TapSheet<Result>({ keyName, tap, onDone }: Props<Result>) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    if (failure) return;
    const reading = new AbortController();
    tap(reading.signal).then(onDone, (error) => {
      if (reading.signal.aborted) return;
      // iOS covers this sheet with its own, which has a Cancel too.
      if (hasCode(error, 'cancelled')) onDone();
      else setFailure(error);
    });
    return () => reading.abort();
  }, [failure, tap, onDone]);

  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onDone()} />
      {failure && <Button grow kind="primary" label={t('sshKeys.tap.again')} onPress={() => setFailure(undefined)} />}
    </>
  );

  return (
    <Sheet title={t('sshKeys.tap.title')} footer={footer}>
      <Block>
        <View style={styles.key}>
          <Icon glyph={Nfc} color={failure ? 'textMuted' : 'accent'} size={56} />
          <Text variant="label" style={styles.centred}>
            {keyName}
          </Text>
        </View>
        {failure ? (
          <ErrorBanner error={failure} />
        ) : (
          <Text color="textMuted" style={styles.centred}>
            {t('sshKeys.tap.message')}
          </Text>
        )}
      </Block>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', gap: space.sm },
  centred: { textAlign: 'center' },
});
