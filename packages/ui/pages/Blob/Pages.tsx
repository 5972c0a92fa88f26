import type { Paging } from '@core/services/blobs/pages';
import { formatCount } from '@core/values/formatCount';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  bytes: Uint8Array;
  paging: Paging;
  /** Lines that are too wide scroll sideways, where they would otherwise wrap. */
  keepsLines?: boolean;
}

export function Pages({ bytes, paging, keepsLines }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [page, setPage] = useState(0);
  const last = Math.ceil(bytes.length / paging.pageSize) - 1;
  const text = (
    <Text variant="mono" selectable style={styles.text}>
      {paging.read(bytes, page)}
    </Text>
  );

  return (
    <>
      <ScrollView key={page} style={{ backgroundColor: colors.surface }}>
        {keepsLines ? <ScrollView horizontal>{text}</ScrollView> : text}
      </ScrollView>
      {last > 0 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronFirst}
            label={t('blob.page.first')}
            disabled={page === 0}
            onPress={() => setPage(0)}
          />
          <IconButton
            icon={ChevronLeft}
            label={t('blob.page.previous')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="caption" style={styles.place}>
            {t('blob.page.place', { page: formatCount(page + 1), pages: formatCount(last + 1) })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('blob.page.next')}
            disabled={page === last}
            onPress={() => setPage(page + 1)}
          />
          <IconButton
            icon={ChevronLast}
            label={t('blob.page.last')}
            disabled={page === last}
            onPress={() => setPage(last)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.lg, paddingVertical: space.md },
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  place: { flex: 1, textAlign: 'center' },
});
