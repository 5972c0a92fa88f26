import type { BlobSource } from '@core/services/blobs/BlobService';
import type { CellAddress } from '@core/services/blobs/cellAddress';
import { formatSize } from '@core/values/formatSize';
import { Button } from '@ui/components/Button';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { showSuccess } from '@ui/components/Toast';
import { useReplaceBlob } from '@ui/service/blobs';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';

export function ReplaceButton({ cell, onReplaced }: { cell: CellAddress; onReplaced(cell: CellAddress): void }) {
  const { t } = useTranslation();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const replacing = useReplaceBlob(cell, ({ name, size }) =>
    confirm({
      title: t('blob.replace.question', { column: cell.column.name }),
      message: t('blob.replace.message', { name, size: formatSize(size) }),
      confirmLabel: t('blob.replace.confirm'),
      destructive: true,
    }),
  );

  function replaceFrom(source: BlobSource) {
    replacing.mutate(source, {
      onSuccess(replaced) {
        if (!replaced) return;
        showSuccess(t('blob.replace.done'));
        onReplaced(replaced);
      },
    });
  }

  const chooseSource = () =>
    openMenu(t('blob.replace.title'), [
      { label: t('blob.replace.fromPhotos'), icon: Images, onPress: () => replaceFrom('photos') },
      { label: t('blob.replace.fromFiles'), icon: Folder, onPress: () => replaceFrom('files') },
    ]);

  return (
    <Button grow icon={Replace} label={t('blob.replace.title')} busy={replacing.isPending} onPress={chooseSource} />
  );
}
