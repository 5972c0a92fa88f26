import type { Run } from '@core/results/run';
import type { Draft } from '@core/services/editor/Draft';
import type { SessionLoss } from '@core/services/editor/ServerSession';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { useWatched } from '@ui/hooks/useWatched';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeLoss } from './describeLoss';

export function LossNotice({ loss, onAccept }: { loss: SessionLoss; onAccept(): void }) {
  const { t } = useTranslation();
  return (
    <Block>
      <Banner
        tone="warning"
        title={t('editor.loss.title')}
        message={describeLoss(loss, t)}
        action={{ label: t('editor.loss.accept'), onPress: onAccept }}
      />
    </Block>
  );
}

export function DraftNotice({ draft }: { draft: Draft }) {
  const problem = useWatched(draft.problem);
  if (!problem) return null;
  return (
    <Block>
      <ErrorBanner error={problem} />
    </Block>
  );
}

export function TransactionMark() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-live="polite" style={[styles.strip, styles.mark, { backgroundColor: colors.warningSoft }]}>
      <Icon glyph={Hourglass} color="warning" size={14} />
      <Text variant="label" color="warning">
        {t('editor.transaction.open')}
      </Text>
      <Text variant="caption" color="warning" numberOfLines={1} style={styles.reminder}>
        {t('editor.transaction.reminder')}
      </Text>
    </View>
  );
}

/** Keeps the server's first complaint in sight while the keyboard covers the messages. */
export function FirstError({ run }: { run?: Run }) {
  const colors = useColors();
  const error = run?.messages.find(({ kind }) => kind === 'error');
  if (error?.kind !== 'error') return null;
  return (
    <Text
      variant="caption"
      color="danger"
      numberOfLines={2}
      style={[styles.strip, { backgroundColor: colors.dangerSoft }]}
    >
      {error.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  reminder: { flex: 1, textAlign: 'right' },
});
