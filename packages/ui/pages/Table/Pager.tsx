import type { RowPage } from '@core/services/rows/row';
import { formatCount } from '@core/values/formatCount';
import { counted } from '@ui/assets/i18n/counted';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
  page: number;
  loaded?: RowPage;
  onTurn(page: number): void;
}

export function Pager({ page, loaded, onTurn }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        outlined
        icon={ChevronLeft}
        label={t('table.pager.previous')}
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="label">{t('table.pager.page', { number: formatCount(page + 1) })}</Text>
        {loaded && (
          <Text variant="caption" color="textMuted">
            {t('table.pager.rows', counted(loaded.rows.length))}
          </Text>
        )}
      </View>
      <IconButton
        outlined
        icon={ChevronRight}
        label={t('table.pager.next')}
        disabled={!loaded?.hasMore}
        onPress={() => onTurn(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, alignItems: 'center' },
});
