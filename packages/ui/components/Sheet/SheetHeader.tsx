import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { textStyles } from '@ui/theme/typography';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** About two lines on a small phone. */
const LONG_TITLE_CHARACTERS = 48;

/** A long title is set smaller, because the end of a name is often all that tells it from another. */
export function SheetHeader({ title, onClose }: { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const variant = title.length > LONG_TITLE_CHARACTERS ? 'strong' : 'title';
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} numberOfLines={5} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1, minWidth: 0, marginVertical: (TOUCH_TARGET - textStyles.title.lineHeight) / 2 },
});
