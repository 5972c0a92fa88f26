import type { DatabaseObject } from '@core/services/catalog/databaseObject';
import { chooseTables, EVERY_TABLE, MAX_TABLES, type TableChoice } from '@core/services/diagram/chooseTables';
import { counted } from '@ui/assets/i18n/counted';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useObjects } from '@ui/service/catalog';
import { useDiagram } from '@ui/service/diagram';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from './Board';
import { ChoiceSheet } from './ChoiceSheet';

export function DiagramPage({ route }: PageProps<'Diagram'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const objectList = useObjects(connectionId);
  const [choice, setChoice] = useState(EVERY_TABLE);
  const objects = objectList.data ?? [];
  const tables = chooseTables(objects, choice);
  const count = counted(tables.length);
  const problem = tables.length === 0 ? 'empty' : tables.length > MAX_TABLES && 'tooMany';

  const choose = {
    label: t('diagram.choose.title'),
    icon: ListFilter,
    onPress: async () => {
      const next = await openSheet<TableChoice>((close) => (
        <ChoiceSheet objects={objects} initial={choice} onChoose={close} />
      ));
      if (next) setChoice(next);
    },
  };

  return (
    <DatabaseScreen
      connectionId={connectionId}
      query={objectList}
      title={t('diagram.title')}
      subtitle={objectList.data && t('diagram.tables', count)}
      actions={<IconButton outlined disabled={!objectList.data} {...choose} />}
    >
      {() =>
        problem ? (
          <EmptyState
            icon={Network}
            title={t(`diagram.${problem}.title`)}
            message={t(`diagram.${problem}.message`, { amount: count.amount, limit: MAX_TABLES })}
            action={problem === 'tooMany' ? choose : undefined}
          />
        ) : (
          <ChosenTables connectionId={connectionId} tables={tables} />
        )
      }
    </DatabaseScreen>
  );
}

function ChosenTables({ connectionId, tables }: { connectionId: string; tables: DatabaseObject[] }) {
  const query = useDiagram(connectionId, tables);
  return <Loaded query={query}>{(diagram) => <Board key={query.dataUpdatedAt} laidOut={diagram} />}</Loaded>;
}
