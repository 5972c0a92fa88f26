import { canReplace } from '@core/services/blobs/cellAddress';
import { EmptyState } from '@ui/components/EmptyState';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useBlob } from '@ui/service/blobs';
import Binary from 'lucide-react-native/icons/binary';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './ExportButton';
import { Preview } from './Preview';
import { ReplaceButton } from './ReplaceButton';

export function BlobPage({ route: { params: cell }, navigation }: PageProps<'Blob'>) {
  const { t } = useTranslation();
  const { table, column } = cell;
  const blob = useBlob(cell);
  const isReplaceable = canReplace(cell);
  const tableName = `${table.schema}.${table.name}`;
  const exportable = blob.data?.length ? blob.data : undefined;
  const footer = (
    <>
      {isReplaceable && <ReplaceButton cell={cell} onReplaced={navigation.setParams} />}
      {exportable && <ExportButton cell={cell} bytes={exportable} />}
    </>
  );

  return (
    <DatabaseScreen
      connectionId={table.connectionId}
      query={blob}
      title={column.name}
      subtitle={isReplaceable ? tableName : t('blob.readOnly', { table: tableName })}
      footer={(exportable || isReplaceable) && footer}
    >
      {(bytes) =>
        bytes?.length ? (
          <Preview bytes={bytes} column={column.name} />
        ) : (
          <EmptyState
            icon={Binary}
            title={t(bytes === null ? 'blob.null' : 'blob.empty')}
            message={t(isReplaceable ? 'blob.replaceHint' : 'blob.nothingHint')}
          />
        )
      }
    </DatabaseScreen>
  );
}
