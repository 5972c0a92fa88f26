import type { KeyFile } from '@core/ports/keyFiles';
import type { KeyKind, SshKey } from '@core/services/sshKeys/sshKey';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { showSuccess } from '@ui/components/Toast';
import { usePickKeyFile } from '@ui/service/sshKeys';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Cpu from 'lucide-react-native/icons/cpu';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { GenerateSheet } from './GenerateSheet';
import { ImportSheet } from './ImportSheet';
import { PasteSheet } from './PasteSheet';
import { PublicKeySheet } from './PublicKey';

/** The ways into the key library, as the actions of a menu, by the kind of key that they lead to. */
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

  async function generate(kind: KeyKind) {
    const key = await openSheet<SshKey>((close) => <GenerateSheet kind={kind} onGenerated={close} />);
    if (!key) return;
    onAdded?.(key);
    await openSheet(() => <PublicKeySheet sshKey={key} />);
  }

  function way(
    name: 'file' | 'securityKeyFile' | 'paste' | `generate.${KeyKind}`,
    icon: LucideIcon,
    onPress: () => void,
  ) {
    return { label: t(`sshKeys.${name}.action`), detail: t(`sshKeys.${name}.detail`), icon, onPress };
  }

  const fromText = way('paste', ClipboardPaste, paste);
  const inChip = way('generate.secureChip', Cpu, () => generate('secureChip'));
  const onSecurityKey = way('generate.nfcKey', Nfc, () => generate('nfcKey'));
  const keyFile = [
    way('file', FolderOpen, importFile),
    fromText,
    way('generate.keyFile', Plus, () => generate('keyFile')),
  ];
  return {
    keyFile,
    secureChip: [inChip],
    nfcKey: [onSecurityKey, way('securityKeyFile', FolderOpen, importFile), fromText],
    all: [...keyFile, inChip, onSecurityKey],
  };
}
