import type { RunProgress } from '@core/results/run';
import type { EditorSession, EditorState } from '@core/services/editor/EditorSession';
import { formatDuration } from '@core/values/formatDuration';
import { counted } from '@ui/assets/i18n/counted';
import { Button } from '@ui/components/Button';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

const TICK_MS = 200;

interface Props {
  session: EditorSession;
  activity: Exclude<EditorState['activity'], 'idle'>;
}

/** Cancel is here and not in Run's place, where a tap that came a moment late would run the SQL again. */
export function Progress({ session, activity }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [progress, setProgress] = useState<RunProgress & { elapsedMs: number }>();

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => setProgress({ ...session.progress(), elapsedMs: Date.now() - startedAt }), TICK_MS);
    return () => clearInterval(timer);
  }, [session]);

  const rows = progress?.rowsRead ? ` · ${t('grid.results.rows', counted(progress.rowsRead))}` : '';
  return (
    <ScrollView style={[styles.panel, { borderColor: colors.divider }]} contentContainerStyle={styles.content}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.words}>
          <Text variant="strong" aria-live="polite">
            {t(`editor.activity.${activity}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDuration(progress?.elapsedMs ?? 0) + rows}
          </Text>
        </View>
        <Button
          icon={CircleStop}
          label={t('common.cancel')}
          disabled={activity === 'cancelling'}
          onPress={() => session.cancel()}
        />
      </View>
      <Text variant="mono" color="textMuted" numberOfLines={6}>
        {progress?.latestMessage}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
