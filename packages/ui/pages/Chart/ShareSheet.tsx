import type { ChartPlot } from '@core/chart/model';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { ChartView } from '@ui/modules/ChartView';
import { Headline } from '@ui/modules/ChartView/Headline';
import { Notes } from '@ui/modules/ChartView/Notes';
import { Panel } from '@ui/modules/ChartView/Panel';
import { FetchTime } from '@ui/modules/SavedChart/FetchTime';
import { useSharePicture } from '@ui/service/pictures';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chartHeight } from './chartHeight';

/** Shows the picture before it leaves the phone. It stands alone: the title, the legend, the notes and the time. */
export function ShareSheet({ title, plot, fetchedAt }: { title: string; plot: ChartPlot; fetchedAt: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const picture = useRef<View>(null);
  const sharing = useSharePicture(picture);

  const footer = (
    <Button
      grow
      kind="primary"
      icon={Share}
      label={t('charts.share.action')}
      busy={sharing.isPending}
      onPress={() => sharing.mutate(title)}
    />
  );

  return (
    <Sheet title={t('charts.share.title')} footer={footer}>
      <Block>
        <Panel style={styles.frame}>
          <View ref={picture} collapsable={false} style={[styles.picture, { backgroundColor: colors.surface }]}>
            <Text variant="strong">{title}</Text>
            <Headline headline={plot.headline} fontSize={30} />
            <ChartView plot={plot} height={chartHeight(plot)} />
            <Notes notes={plot.notes} />
            <FetchTime fetchedAt={fetchedAt} />
          </View>
        </Panel>
      </Block>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
  picture: { gap: space.md, padding: space.lg },
});
