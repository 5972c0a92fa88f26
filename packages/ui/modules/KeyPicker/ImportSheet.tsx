import type { KeyFile } from '@core/ports/keyFiles';
import type { SshKey } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Field } from '@ui/components/Field/Field';
import { useImportKey } from '@ui/service/sshKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fingerprint } from './PublicKey';
import { RememberSwitch } from './RememberSwitch';
import { UnlockSheet } from './UnlockSheet';
import { usePassphraseField } from './usePassphraseField';

interface Props {
  file: KeyFile;
  initialName: string;
  onImported(key: SshKey): void;
}

export function ImportSheet({ file, initialName, onImported }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [remember, setRemember] = useState(false);
  const passphrase = usePassphraseField();
  const importing = useImportKey(file.text);
  const mustUnlock = remember || !file.publicInfo;
  const passphraseHint = t(file.publicInfo ? 'sshKeys.passphrase.optional' : 'sshKeys.passphrase.neededOnce');

  function submit() {
    if (importing.isPending || (mustUnlock && !passphrase.checkFilled())) return;
    importing.mutate(
      { name: name.trim(), passphrase: passphrase.value, remember },
      { onSuccess: onImported, onError: passphrase.showFailure },
    );
  }

  return (
    <UnlockSheet
      firm
      hasChanges={name !== initialName || passphrase.value !== ''}
      title={t('sshKeys.import.title')}
      unlocking={importing}
      submitLabel={t('sshKeys.import.confirm')}
      onSubmit={submit}
    >
      <Block>
        {file.publicInfo && <Fingerprint info={file.publicInfo} />}
        <Field
          label={t('common.name')}
          placeholder={t('sshKeys.import.optional')}
          editable={!importing.isPending}
          value={name}
          onChangeText={setName}
        />
        {file.isEncrypted && (
          <Field
            {...passphrase.field}
            hint={remember ? undefined : passphraseHint}
            editable={!importing.isPending}
            onSubmitEditing={submit}
          />
        )}
      </Block>
      {file.isEncrypted && <RememberSwitch value={remember} onChange={setRemember} disabled={importing.isPending} />}
    </UnlockSheet>
  );
}
