import type { ObjectName } from '@core/services/catalog/databaseObject';
import { IconButton } from '@ui/components/IconButton';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { CatalogDatabase } from '@ui/service/catalog';
import ListTree from 'lucide-react-native/icons/list-tree';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectTree } from './ObjectTree';

interface Props {
  connectionId: string;
  /** The panel starts at this table's columns. */
  table?: ObjectName;
  /** Lets the user pick a name, which closes the panel. */
  onPick?(quotedName: string): void;
}

/** An editor's header button, which shows the database's objects and their columns in a sheet. */
export function StructureButton({ connectionId, table, onPick }: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  // A sheet is drawn outside the screen, and so outside its contexts.
  const database = use(CatalogDatabase);

  async function showPanel() {
    const picked = await openSheet<string>((close) => (
      <Sheet tall title={t('catalog.panel.title')}>
        <CatalogDatabase value={database}>
          <ObjectTree connectionId={connectionId} startAt={table} onPick={onPick && close} />
        </CatalogDatabase>
      </Sheet>
    ));
    if (picked !== undefined) onPick?.(picked);
  }

  return <IconButton outlined icon={ListTree} label={t('catalog.panel.open')} onPress={showPanel} />;
}
