import type { SshKey } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Field } from '@ui/components/Field/Field';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useGenerateKey } from '@ui/service/sshKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function GenerateSheet({ onGenerated }: { onGenerated(key: SshKey): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState<string>(t('sshKeys.generate.name'));
  const generate = useGenerateKey();
  const submit = () => generate.mutate(name.trim(), { onSuccess: onGenerated });

  return (
    <Sheet
      title={t('sshKeys.generate.action')}
      footer={
        <Button grow kind="primary" label={t('sshKeys.generate.confirm')} busy={generate.isPending} onPress={submit} />
      }
    >
      <Block>
        <Field
          label={t('common.name')}
          hint={t('sshKeys.generate.hint')}
          autoCapitalize="sentences"
          value={name}
          onChangeText={setName}
        />
        {generate.error && <ErrorBanner error={generate.error} />}
      </Block>
    </Sheet>
  );
}
