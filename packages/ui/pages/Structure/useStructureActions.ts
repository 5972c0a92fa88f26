import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { StructureService } from '@core/services/structure/StructureService';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useEditText } from '@ui/components/Sheet/useEditText';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import { showSuccess } from '@ui/components/Toast';
import { useConnection } from '@ui/service/connections';
import { useChangeStructure } from '@ui/service/structure';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useTableScreens } from './useTableScreens';

interface Rename {
  label: string;
  name: string;
  change(structure: StructureService, newName: string): Promise<void>;
  onDone?(newName: string): void;
}

interface Drop {
  label: string;
  name: string;
  title: string;
  message: string;
  change(structure: StructureService): Promise<void>;
  onDone?(): void;
}

/** The four changes, each behind its question. A rename shows its failure in its sheet, and a drop in `dropping`. */
export function useStructureActions(connectionId: string, table: ObjectName) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog.structure' });
  const editText = useEditText();
  const confirm = useConfirm();
  const screens = useTableScreens(connectionId);
  const renaming = useChangeStructure(connectionId);
  const dropping = useChangeStructure(connectionId);
  const place = { ...table, connection: useConnection(connectionId).data?.name };

  function renameAction({ label, name, change, onDone }: Rename): MenuAction {
    async function save(text: string) {
      const newName = text.trim();
      if (newName === name) return;
      await renaming.mutateAsync((structure) => change(structure, newName), { onSuccess: () => onDone?.(newName) });
      dropping.reset();
      showSuccess(t('renamed', { name: newName }));
    }
    const field = { label: t('newName'), hint: t('renameHint'), mono: true };
    return { label, icon: Pencil, onPress: () => editText({ ...field, title: label, initial: name, save }) };
  }

  function dropAction({ label, name, title, message, change, onDone }: Drop): MenuAction {
    async function onPress() {
      if (!(await confirm({ title, message, confirmLabel: label, destructive: true, mustType: name }))) return;
      dropping.mutate(change, {
        onSuccess() {
          showSuccess(t('dropped', { name }));
          onDone?.();
        },
      });
    }
    return { label, icon: Trash, destructive: true, onPress };
  }

  const tableActions = [
    renameAction({
      label: t('renameTable'),
      name: table.name,
      change: (structure, newName) => structure.renameTable(connectionId, table, newName),
      onDone: screens.followRename,
    }),
    dropAction({
      label: t('dropTable'),
      name: table.name,
      title: t('dropTableTitle', place),
      message: t('dropTableMessage', place),
      change: (structure) => structure.dropTable(connectionId, table),
      onDone: screens.close,
    }),
  ];

  const columnActions = (column: string) => [
    renameAction({
      label: t('renameColumn'),
      name: column,
      change: (structure, newName) => structure.renameColumn(connectionId, table, column, newName),
    }),
    dropAction({
      label: t('dropColumn'),
      name: column,
      title: t('dropColumnTitle', { name: column }),
      message: t('dropColumnMessage', place),
      change: (structure) => structure.dropColumn(connectionId, table, column),
    }),
  ];

  return { tableActions, columnActions, dropping };
}
