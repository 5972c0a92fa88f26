import { Icon } from '@ui/components/Icon';
import { Loaded } from '@ui/components/Loaded';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useSshKeys } from '@ui/service/sshKeys';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { KeyRow } from './KeyRow';
import { useWaysToAddKey } from './useWaysToAddKey';

export function ChooseKeySheet({ chosenId, onChoose }: { chosenId?: string; onChoose(keyId: string): void }) {
  const { t } = useTranslation();
  const keys = useSshKeys();
  const ways = useWaysToAddKey((key) => onChoose(key.id));

  return (
    <Sheet title={t('sshKeys.picker.choose')}>
      <Loaded query={keys}>
        {({ records }) =>
          records.map((key) => (
            <KeyRow
              key={key.id}
              sshKey={key}
              trailing={key.id === chosenId ? <Icon glyph={Check} color="accent" /> : null}
              onPress={() => onChoose(key.id)}
            />
          ))
        }
      </Loaded>
      <Section title={t('sshKeys.add')}>
        {ways.map(({ label, ...way }) => (
          <Row key={label} title={label} {...way} />
        ))}
      </Section>
    </Sheet>
  );
}
