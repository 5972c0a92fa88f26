import type { CellAddress } from '@core/services/blobs/cellAddress';
import { formatOf } from '@core/services/blobs/formatOf';
import { Button } from '@ui/components/Button';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { showSuccess } from '@ui/components/Toast';
import { useExportBlob, useSaveToPhotos } from '@ui/service/blobs';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

export function ExportButton({ cell, bytes }: { cell: CellAddress; bytes: Uint8Array }) {
  const { t } = useTranslation();
  const openMenu = useMenu();
  const exporting = useExportBlob(cell);
  const saving = useSaveToPhotos(cell);

  function exportBytes() {
    const toFiles = () => exporting.mutate(bytes);
    const toPhotos = () => saving.mutate(bytes, { onSuccess: () => showSuccess(t('blob.export.saved')) });
    if (formatOf(bytes).kind !== 'image') return toFiles();
    openMenu(t('blob.export.title'), [
      { label: t('blob.export.toFiles'), icon: Folder, onPress: toFiles },
      { label: t('blob.export.toPhotos'), icon: Images, onPress: toPhotos },
    ]);
  }

  return (
    <Button
      grow
      kind="primary"
      icon={Share}
      label={t('blob.export.title')}
      busy={exporting.isPending || saving.isPending}
      onPress={exportBytes}
    />
  );
}
