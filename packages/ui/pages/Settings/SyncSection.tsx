import { SYNC_FILE_NAME } from '@core/ports/cloudFile';
import { Block } from '@ui/components/Block';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useIsOnline } from '@ui/service/network';
import { useConnectionSyncProblem, useQuerySync } from '@ui/service/sync';
import dayjs from 'dayjs';
import Cloud from 'lucide-react-native/icons/cloud';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

export function SyncSection() {
  const { t } = useTranslation();
  const { fileKind, setup, problem, turnOn, turnOff, shareNewFile, sync } = useQuerySync();
  const keychainProblem = useConnectionSyncProblem();
  const isOnline = useIsOnline();
  const openMenu = useMenu();

  const chooseFile = {
    label: t('sync.file.choose'),
    detail: t('sync.file.chooseDetail', { name: SYNC_FILE_NAME }),
    icon: FolderOpen,
    onPress: () => turnOn.mutate(),
  };
  const createFile = {
    label: t('sync.file.create'),
    detail: t('sync.file.createDetail'),
    icon: FilePlus,
    onPress: () => shareNewFile.mutate(undefined, { onSuccess: () => openMenu(t('sync.file.title'), [chooseFile]) }),
  };

  function change(isOn: boolean) {
    if (!isOn) turnOff.mutate();
    else if (fileKind === 'picked') openMenu(t('sync.file.title'), [createFile, chooseFile]);
    else turnOn.mutate();
  }

  function describeState() {
    if (!isOnline) return t('sync.offline');
    if (sync.isPending || turnOn.isPending) return t('sync.syncing');
    if (!setup?.syncedAt) return t('sync.never');
    return t('sync.last', { time: dayjs(setup.syncedAt).format('D MMM YYYY, HH:mm') });
  }

  return (
    <Section title={t('sync.section')}>
      <SwitchRow
        icon={Cloud}
        title={t('sync.title')}
        detail={t(`sync.detail.${fileKind}`)}
        value={Boolean(setup)}
        onChange={change}
      />
      {setup && (
        <Row
          icon={RefreshCw}
          title={t('sync.now')}
          detail={describeState()}
          trailing={null}
          onPress={() => sync.mutate()}
        />
      )}
      <Problem error={problem} />
      <Problem error={keychainProblem} />
    </Section>
  );
}

function Problem({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <Block>
      <ErrorBanner error={error} />
    </Block>
  );
}
