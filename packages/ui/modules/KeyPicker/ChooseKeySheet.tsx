import type { KeyKind, SshKey } from '@core/services/sshKeys/sshKey';
import { List } from '@ui/components/List';
import { Loaded } from '@ui/components/Loaded';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useSshKeys } from '@ui/service/sshKeys';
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

  const waysToAdd = (
    <Section title={t('sshKeys.add')}>
      {ways.map(({ label, ...way }) => (
        <Row key={label} title={label} {...way} />
      ))}
    </Section>
  );

  return (
    <Sheet hasList title={t('sshKeys.picker.choose')}>
      <Loaded query={keys}>
        {({ records }) => (
          <List
            data={records.filter((key) => key.kind === kind)}
            renderItem={({ item }) => (
              <KeyRow sshKey={item} chosen={item.id === chosenId} onPress={() => onChoose(item)} />
            )}
            ListFooterComponent={waysToAdd}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
