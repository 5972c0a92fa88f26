import type { Run, RunMessage } from '@core/results/run';
import { FlashList } from '@shopify/flash-list';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface LineLink {
  onPressLine?(line: number): void;
}

export function Messages({ run, onPressLine }: { run: Run } & LineLink) {
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <FlashList
        data={run.messages}
        getItemType={(message) => message.kind}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<Notes run={run} />}
        renderItem={({ item }) => <Message message={item} onPressLine={onPressLine} />}
      />
    </View>
  );
}

function Notes({ run: { failure, leftOut, messages } }: { run: Run }) {
  const { t } = useTranslation();
  const warnings = [
    failure?.code === 'cancelled' && t('grid.results.cancelledNote'),
    leftOut.resultSets > 0 && t('grid.results.setsLeftOut', counted(leftOut.resultSets)),
    leftOut.messages > 0 && t('grid.results.messagesLeftOut', counted(leftOut.messages)),
  ].filter(Boolean);

  if (failure || warnings.length > 0) {
    return (
      <Block>
        {failure && failure.code !== 'cancelled' && <ErrorBanner error={failure} />}
        {warnings.length > 0 && <Banner tone="warning" message={warnings.join(' ')} />}
      </Block>
    );
  }
  if (messages.length > 0) return null;
  return (
    <Text variant="caption" color="textMuted" style={styles.message}>
      {t('grid.results.noMessages')}
    </Text>
  );
}

function Message({ message, onPressLine }: { message: RunMessage } & LineLink) {
  const { t } = useTranslation();
  const colors = useColors();
  if (message.kind === 'rowCount') {
    return (
      <Text variant="caption" color="textMuted" style={styles.message}>
        {t(message.returned ? 'grid.results.returned' : 'grid.results.affected', counted(message.count))}
      </Text>
    );
  }
  if (message.kind === 'info') {
    return (
      <Text variant="mono" selectable style={styles.message}>
        {message.text}
      </Text>
    );
  }

  const { number, procedure, line, text } = message;
  const place = [t('grid.results.errorNumber', { number }), procedure, line > 0 && t('grid.results.line', { line })];
  return (
    <View style={[styles.message, styles.error, { backgroundColor: colors.dangerSoft }]}>
      <View style={styles.errorWords}>
        <Text variant="label" color="danger">
          {place.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="mono" selectable>
          {text}
        </Text>
      </View>
      {onPressLine && line > 0 && procedure === '' && (
        <IconButton
          icon={TextCursorInput}
          color="danger"
          label={t('grid.results.goToLine', { line })}
          onPress={() => onPressLine(line)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingVertical: space.sm },
  message: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  errorWords: { flex: 1, paddingRight: space.md },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    marginVertical: space.xs,
    paddingVertical: space.sm,
  },
});
