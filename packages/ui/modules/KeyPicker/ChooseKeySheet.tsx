import type { KeyKind, SshKey } from '@core/services/sshKeys/sshKey';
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

interface Props {
  kind: KeyKind;
  chosenId?: string;
  onChoose(key: SshKey): void;
}

export function ChooseKeySheet({ kind, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  const keys = useSshKeys();
  const ways = useWaysToAddKey(onChoose)[kind];

  return (
    <Sheet title={t('sshKeys.picker.choose')}>
      <Loaded query={keys}>
        {({ records }) =>
          records
            .filter((key) => key.kind === kind)
            .map((key) => (
              <KeyRow
                key={key.id}
                sshKey={key}
                trailing={key.id === chosenId ? <Icon glyph={Check} color="accent" /> : null}
                onPress={() => onChoose(key)}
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
