import { Block } from '@ui/components/Block';
import { Loaded } from '@ui/components/Loaded';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Section } from '@ui/components/Section';
import { Text } from '@ui/components/Text';
import { Fingerprint, PublicKeyButtons, PublicKeyLine } from '@ui/modules/KeyPicker/PublicKey';
import type { PageProps } from '@ui/router/routes';
import { useSshKeys } from '@ui/service/sshKeys';
import { useTranslation } from 'react-i18next';
import { ConnectionsSection } from './ConnectionsSection';
import { KeyMenu } from './KeyMenu';
import { PassphraseSection } from './PassphraseSection';

export function SshKeyPage({ route }: PageProps<'SshKey'>) {
  const { t } = useTranslation();
  const keys = useSshKeys();
  // Undefined too while the page closes after a delete.
  const key = keys.data?.records.find(({ id }) => id === route.params.keyId);

  return (
    <ScrollScreen
      title={key?.name ?? t('sshKeys.key')}
      actions={key && <KeyMenu sshKey={key} />}
      footer={key && <PublicKeyButtons sshKey={key} />}
    >
      <Loaded query={keys}>
        {() =>
          key && (
            <>
              <Block>
                <Fingerprint info={key} />
                {key.kind !== 'keyFile' && (
                  <Text variant="caption" color="textMuted">
                    {t(`sshKeys.keptIn.${key.kind}`)}
                  </Text>
                )}
              </Block>
              <Section title={t('sshKeys.publicKey.title')}>
                <PublicKeyLine sshKey={key} />
              </Section>
              {key.encrypted && <PassphraseSection sshKey={key} />}
              <ConnectionsSection keyId={key.id} />
            </>
          )
        }
      </Loaded>
    </ScrollScreen>
  );
}
