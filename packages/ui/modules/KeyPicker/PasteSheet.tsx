import type { KeyFile } from '@core/ports/keyFiles';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Field } from '@ui/components/Field/Field';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { showError } from '@ui/components/Toast';
import { useInspectKey } from '@ui/service/sshKeys';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const VISIBLE_LINES = 6;

export function PasteSheet({ onRead }: { onRead(file: KeyFile): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const inspect = useInspectKey();

  function change(newText: string) {
    setText(newText);
    inspect.reset();
  }

  const footer = (
    <>
      <Button
        grow
        icon={ClipboardPaste}
        label={t('sshKeys.paste.fromClipboard')}
        onPress={() => getStringAsync().then(change, showError)}
      />
      <Button
        grow
        kind="primary"
        label={t('sshKeys.paste.continue')}
        disabled={text === ''}
        onPress={() => inspect.mutate(text, { onSuccess: onRead })}
      />
    </>
  );

  return (
    <FormSheet title={t('sshKeys.paste.action')} hasChanges={text !== ''} footer={footer}>
      <Block>
        {inspect.error && <ErrorBanner error={inspect.error} />}
        <Field
          mono
          multiline
          numberOfLines={VISIBLE_LINES}
          label={t('sshKeys.paste.label')}
          hint={t('sshKeys.paste.hint')}
          value={text}
          onChangeText={change}
        />
      </Block>
    </FormSheet>
  );
}
