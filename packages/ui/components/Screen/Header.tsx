import { useNavigation } from '@react-navigation/native';
import { space } from '@ui/theme/metrics';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useIsTab } from './useIsTab';

/** About what fits on a small phone, between the buttons. A longer title is set smaller. */
const SHORT_TITLE_LENGTH = 16;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Up to two outlined icon buttons. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const { top } = useSafeAreaInsets();
  const variant = title.length > SHORT_TITLE_LENGTH ? 'strong' : 'title';
  return (
    <View style={[styles.header, { marginTop: top }]}>
      {!isTab && <IconButton outlined icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTab ? 'largeTitle' : variant}
          numberOfLines={isTab ? 1 : 2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
});
