import type { ChartChange, ChartHeadline } from '@core/chart/model';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Figure } from './Figure';

const ARROWS = { up: ArrowUpRight, down: ArrowDownRight, flat: ArrowRight };

/** A chart's main value, what it is, and how it has changed. */
export function Headline({ headline, fontSize }: { headline: ChartHeadline; fontSize: number }) {
  return (
    <Figure label={headline.label} value={headline.text} fontSize={fontSize}>
      {headline.change && <Change change={headline.change} />}
    </Figure>
  );
}

/** Neither green nor red: a rise is good news of revenue and bad news of errors. */
function Change({ change: { direction, text, percent, since } }: { change: ChartChange }) {
  const { t } = useTranslation();
  const isFlat = direction === 'flat';
  return (
    <View style={styles.change}>
      <Tag tone="info" icon={ARROWS[direction]} label={isFlat ? t('charts.change.flat') : (percent ?? text)} />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.since}>
        {t('charts.change.since', { since })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  since: { flexShrink: 1 },
});
