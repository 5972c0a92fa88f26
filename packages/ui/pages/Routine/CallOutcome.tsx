import type { CallResult } from '@core/services/routines/RoutineService';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Text } from '@ui/components/Text';
import { ResultGrid } from '@ui/modules/ResultGrid';
import { useRowHeight } from '@ui/modules/ResultGrid/useRowHeight';
import { Results } from '@ui/modules/Results';
import type { RoutineCall } from '@ui/service/routines';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

export function CallOutcome({ call: { result, error, cancel } }: { call: RoutineCall }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (error) {
    return (
      <Block>
        <ErrorBanner error={error} />
      </Block>
    );
  }
  if (!result) {
    return (
      <Block row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="strong" aria-live="polite" style={styles.status}>
          {t('editor.activity.running')}
        </Text>
        <Button icon={CircleStop} label={t('common.cancel')} onPress={cancel} />
      </Block>
    );
  }
  return (
    <>
      {result.changes && (
        <Block>
          <Banner tone="warning" message={t(`routines.changes.${result.changes}`)} />
        </Block>
      )}
      <Outputs result={result} />
      <Results run={result.run} />
    </>
  );
}

/** The return value and the output parameters, as a grid of one row. */
function Outputs({ result: { returnValue, outputs } }: { result: CallResult }) {
  const { t } = useTranslation();
  const rowHeight = useRowHeight();
  const status = { name: t('routines.returnValue'), type: { name: 'int' }, value: String(returnValue) } as const;
  const cells = returnValue === undefined ? outputs : [status, ...outputs];
  if (cells.length === 0) return null;
  return (
    <View style={[styles.outputs, { height: 2 * rowHeight }]}>
      <ResultGrid columns={cells} rows={[cells.map(({ value }) => value)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  outputs: { marginBottom: space.sm },
});
