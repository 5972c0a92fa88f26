import { chooseTables, EVERY_TABLE, MAX_TABLES, type TableChoice } from '@core/services/diagram/chooseTables';
import { formatCount } from '@core/values/formatCount';
import { hashKey } from '@tanstack/react-query';
import { counted } from '@ui/assets/i18n/counted';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { LinkNotice } from '@ui/modules/LinkNotice';
import type { PageProps } from '@ui/router/routes';
import { useObjects } from '@ui/service/catalog';
import { useDiagram } from '@ui/service/diagram';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { Board } from './Board';
import { ChoiceSheet } from './ChoiceSheet';
import { useKeptChoice } from './kept';

export function DiagramPage({ route }: PageProps<'Diagram'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const objectList = useObjects(connectionId);
  const [choice, setChoice] = useKeptChoice(connectionId);
  const objects = objectList.data ?? [];
  const tables = chooseTables(objects, choice);
  const count = counted(tables.length);
  const total = chooseTables(objects, EVERY_TABLE).length;
  const subtitle = t(tables.length < total ? 'diagram.someTables' : 'diagram.tables', {
    ...count,
    total: formatCount(total),
  });
  const problem = tables.length === 0 ? 'empty' : tables.length > MAX_TABLES && 'tooMany';
  const diagram = useDiagram(connectionId, problem ? [] : tables);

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
    <Screen
      title={t('diagram.title')}
      subtitle={objectList.data && subtitle}
      actions={<IconButton outlined disabled={!objectList.data} {...choose} />}
    >
      <LinkNotice connectionId={connectionId} shownError={objectList.error ?? diagram.error} />
      <Loaded query={objectList}>
        {() =>
          problem ? (
            <EmptyState
              icon={Network}
              title={t(`diagram.${problem}.title`)}
              message={t(`diagram.${problem}.message`, { amount: count.amount, limit: MAX_TABLES })}
              action={problem === 'tooMany' ? choose : undefined}
            />
          ) : (
            <Loaded query={diagram}>
              {(laidOut) => (
                <Board key={diagram.dataUpdatedAt} id={hashKey([connectionId, choice])} laidOut={laidOut} />
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Screen>
  );
}
