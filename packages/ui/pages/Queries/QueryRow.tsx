import type { Chart } from '@core/services/charts/chart';
import type { Connection } from '@core/services/connections/connection';
import type { Query } from '@core/services/queries/savedQuery';
import { useNavigation } from '@react-navigation/native';
import { ActionRow } from '@ui/components/ActionRow';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueryActions } from './useQueryActions';

const PREVIEW_LENGTH = 300;

interface Props {
  query: Query;
  connection?: Connection;
  allCharts?: Chart[];
}

export function QueryRow({ query, connection, allCharts = [] }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const charts = allCharts.filter(({ queryId }) => queryId === query.id);
  const actions = useQueryActions(query, charts);

  return (
    <ActionRow
      title={query.title}
      actions={actions}
      onPress={() => navigation.navigate('QueryEditor', { queryId: query.id })}
    >
      <Text variant="mono" color="textMuted" numberOfLines={1}>
        {query.sql.trimStart().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
      </Text>
      <View style={styles.tags}>
        <Tag
          icon={Database}
          tone={connection ? 'neutral' : 'warning'}
          label={connection?.name ?? t('queries.noConnection')}
        />
        {charts.length > 0 && <Tag icon={ChartColumn} label={t('queries.charts', { count: charts.length })} />}
        {!query.isSeen && <Tag tone="info" label={t('queries.unseen')} />}
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
