import type { KeyFile } from '@core/ports/keyFiles';
import type { SshKey } from '@core/services/sshKeys/sshKey';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { showSuccess } from '@ui/components/Toast';
import { usePickKeyFile } from '@ui/service/sshKeys';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { GenerateSheet } from './GenerateSheet';
import { ImportSheet } from './ImportSheet';
import { PasteSheet } from './PasteSheet';
import { PublicKeySheet } from './PublicKey';

/** The ways into the key library, as the actions of a menu. */
export function useWaysToAddKey(onAdded?: (key: SshKey) => void) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const pick = usePickKeyFile();

  async function finishImport(file: KeyFile, name = '') {
    const key = await openSheet<SshKey>((close) => <ImportSheet file={file} initialName={name} onImported={close} />);
    if (!key) return;
    showSuccess(t('sshKeys.saved', { name: key.name }));
    onAdded?.(key);
  }

  function importFile() {
    pick.mutate(undefined, { onSuccess: (picked) => picked && finishImport(picked.file, picked.name) });
  }

  async function paste() {
    const file = await openSheet<KeyFile>((close) => <PasteSheet onRead={close} />);
    if (file) await finishImport(file);
  }

  async function generate() {
    const key = await openSheet<SshKey>((close) => <GenerateSheet onGenerated={close} />);
    if (!key) return;
    onAdded?.(key);
    await openSheet(() => <PublicKeySheet sshKey={key} />);
  }

  return [
    { label: t('sshKeys.file.action'), detail: t('sshKeys.file.detail'), icon: FolderOpen, onPress: importFile },
    { label: t('sshKeys.paste.action'), detail: t('sshKeys.paste.detail'), icon: ClipboardPaste, onPress: paste },
    { label: t('sshKeys.generate.action'), detail: t('sshKeys.generate.detail'), icon: Plus, onPress: generate },
  ];
}
