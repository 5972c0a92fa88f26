import { EmptyState } from '@ui/components/EmptyState';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useShape } from '@ui/service/blobs';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Drawing } from './Drawing';

export function MapPage({ route: { params: cell } }: PageProps<'Map'>) {
  const { table, column } = cell;
  const stored = useShape(cell);
  return (
    <DatabaseScreen
      connectionId={table.connectionId}
      query={stored}
      title={column.name}
      subtitle={`${table.schema}.${table.name}`}
    >
      {(shape) => {
        if (shape === null) return <NothingToDraw reason="null" />;
        const { spatial, outline } = shape;
        if (outline) return <Drawing spatial={spatial} outline={outline} />;
        return <NothingToDraw reason={spatial.root.type === 'FULLGLOBE' ? 'fullGlobe' : 'empty'} />;
      }}
    </DatabaseScreen>
  );
}

function NothingToDraw({ reason }: { reason: 'null' | 'empty' | 'fullGlobe' }) {
  const { t } = useTranslation();
  return <EmptyState icon={Globe} title={t(`map.${reason}.title`)} message={t(`map.${reason}.message`)} />;
}
