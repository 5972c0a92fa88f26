import type { KeyKind, SshKey } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Field } from '@ui/components/Field/Field';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { useEnrolKey, useGenerateKey } from '@ui/service/sshKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TapSheet } from './TapSheet';

export function GenerateSheet({ kind, onGenerated }: { kind: KeyKind; onGenerated(key: SshKey): void }) {
  const { t } = useTranslation();
  const suggestedName: string = t(`sshKeys.generate.${kind}.name`);
  const [name, setName] = useState(suggestedName);
  const openSheet = useOpenSheet();
  const generate = useGenerateKey({ inChip: kind === 'secureChip' });
  const enrol = useEnrolKey(name.trim());

  async function submit() {
    if (kind !== 'nfcKey') return generate.mutate(name.trim(), { onSuccess: onGenerated });
    const key = await openSheet<SshKey>((close) => <TapSheet keyName={name.trim()} tap={enrol} onDone={close} />);
    if (key) onGenerated(key);
  }

  return (
    <FormSheet
      title={t(`sshKeys.generate.${kind}.action`)}
      hasChanges={name !== suggestedName}
      footer={
        <Button
          grow
          kind="primary"
          label={t(`sshKeys.generate.${kind}.confirm`)}
          busy={generate.isPending}
          onPress={submit}
        />
      }
    >
      <Block>
        <Field
          label={t('common.name')}
          hint={t(`sshKeys.generate.${kind}.hint`)}
          autoCapitalize="sentences"
          value={name}
          onChangeText={setName}
        />
        {generate.error && <ErrorBanner error={generate.error} />}
      </Block>
    </FormSheet>
  );
}
