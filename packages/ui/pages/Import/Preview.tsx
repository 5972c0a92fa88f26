import type { Mapping } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import type { Reading } from '@core/services/import/reading';
import { formatCount } from '@core/values/formatCount';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Section } from '@ui/components/Section';
import { ResultGrid } from '@ui/modules/ResultGrid';
import { useRowHeight } from '@ui/modules/ResultGrid/useRowHeight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const PREVIEW_ROWS = 10;

export function Preview({ reading, mapping }: { reading: Reading; mapping: Mapping }) {
  const { t } = useTranslation();
  const rowHeight = useRowHeight();
  const { columns, rows, refusals } = previewOf(reading, mapping, PREVIEW_ROWS);
  const count = reading.table.rows.length;
  // The whole grid is in sight, because the screen around it is what scrolls.
  const height = (rows.length + 1) * rowHeight;
  if (columns.length === 0) return null;
  return (
    <Section
      title={t(count > PREVIEW_ROWS ? 'importing.preview.partTitle' : 'importing.preview.title', {
        count,
        shown: PREVIEW_ROWS,
        rows: formatCount(count),
      })}
    >
      {refusals.length > 0 && (
        <Block>
          <Banner
            tone="warning"
            title={t('importing.preview.refusal', { place: refusals[0].place })}
            message={refusals[0].message}
          />
        </Block>
      )}
      <View style={{ height }}>
        <ResultGrid columns={columns} rows={rows} />
      </View>
    </Section>
  );
}
