import { asksForPassphrase, type SshKey } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Field } from '@ui/components/Field/Field';
import { Section } from '@ui/components/Section';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { RememberSwitch } from '@ui/modules/KeyPicker/RememberSwitch';
import { UnlockSheet } from '@ui/modules/KeyPicker/UnlockSheet';
import { usePassphraseField } from '@ui/modules/KeyPicker/usePassphraseField';
import { useForgetPassphrase, useRememberPassphrase } from '@ui/service/sshKeys';
import { useTranslation } from 'react-i18next';

export function PassphraseSection({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const forget = useForgetPassphrase(sshKey.id);

  const askAndRemember = () => openSheet((close) => <RememberSheet sshKey={sshKey} onDone={close} />);

  async function askAndForget() {
    const agreed = await confirm({
      title: t('sshKeys.forget.title'),
      message: t('sshKeys.forget.message'),
      confirmLabel: t('sshKeys.forget.confirm'),
    });
    if (agreed) forget.mutate();
  }

  return (
    <Section title={t('sshKeys.passphrase.label')}>
      <RememberSwitch
        value={!asksForPassphrase(sshKey)}
        onChange={(isOn) => (isOn ? askAndRemember() : askAndForget())}
      />
    </Section>
  );
}

function RememberSheet({ sshKey, onDone }: { sshKey: SshKey; onDone(): void }) {
  const { t } = useTranslation();
  const passphrase = usePassphraseField();
  const remembering = useRememberPassphrase(sshKey.id);

  function submit() {
    if (remembering.isPending || !passphrase.checkFilled()) return;
    remembering.mutate(passphrase.value, { onSuccess: onDone, onError: passphrase.showFailure });
  }

  return (
    <UnlockSheet
      title={t('sshKeys.passphrase.unlockTitle', { name: sshKey.name })}
      hasChanges={passphrase.value !== ''}
      unlocking={remembering}
      submitLabel={t('sshKeys.passphrase.unlock')}
      onSubmit={submit}
    >
      <Block>
        <Field {...passphrase.field} hint={t('sshKeys.passphrase.remembered')} onSubmitEditing={submit} />
      </Block>
    </UnlockSheet>
  );
}
