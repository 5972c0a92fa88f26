import type { CsvLayout } from '@core/services/import/csv/layout';
import { newColumn } from '@core/services/import/plan';
import type { Reading } from '@core/services/import/reading';
import type { Source } from '@core/services/import/source';
import type { UseQueryResult } from '@tanstack/react-query';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Select } from '@ui/components/Field/Select';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Skeleton } from '@ui/components/Skeleton';
import type { SourceChoices } from '@ui/service/import';
import { useTranslation } from 'react-i18next';
import { CsvSettings } from './CsvSettings';
import { EncodingChoice } from './EncodingChoice';
import { Preview } from './Preview';

interface Props {
  source: Source;
  choices: SourceChoices;
  reading: UseQueryResult<Reading>;
  onChange(choices: SourceChoices): void;
  onNext(): void;
}

export function SourceStep({ source, choices, reading, onChange, onNext }: Props) {
  const { t } = useTranslation();
  const layout = source.layout?.(choices.layout);
  const isSettled = reading.isSuccess && !Object.values(reading.data.doubts).some(Boolean);
  const changeLayout = (change: Partial<CsvLayout>) =>
    onChange({ ...choices, layout: { ...choices.layout, ...change } });
  return (
    <ScrollScreen
      title={t('importing.title')}
      subtitle={source.fileName}
      footer={<Button grow kind="primary" label={t('importing.source.next')} disabled={!isSettled} onPress={onNext} />}
    >
      {layout ? (
        <>
          <EncodingChoice
            source={source}
            proposed={layout.encoding}
            chosen={choices.layout.encoding}
            onChange={(encoding) => changeLayout({ encoding })}
          />
          <CsvSettings
            layout={layout}
            notation={choices.notation}
            reading={reading.data}
            onLayout={changeLayout}
            onNotation={(change) => onChange({ ...choices, notation: { ...choices.notation, ...change } })}
          />
        </>
      ) : (
        <Block>
          <Select
            label={t('importing.source.table')}
            options={source.tableNames.map((name) => ({ value: name, label: name }))}
            value={choices.tableName}
            onChange={(tableName) => onChange({ ...choices, tableName })}
          />
        </Block>
      )}
      {reading.isPending && <Skeleton />}
      {reading.isError && (
        <Block>
          <ErrorBanner error={reading.error} />
        </Block>
      )}
      {reading.isSuccess && <LeftOut reading={reading.data} />}
      {isSettled && reading.data.notes.length > 0 && (
        <Block>
          <Banner tone="warning" message={reading.data.notes.join('\n\n')} />
        </Block>
      )}
      {reading.isSuccess && <Preview reading={reading.data} mapping={reading.data.columns.map(newColumn)} />}
    </ScrollScreen>
  );
}

function LeftOut({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const { csv, unreadable } = reading.table;
  const notes = [
    csv && csv.layout.headerLine > 1 && t('importing.source.aboveHeader'),
    csv && csv.blankRows > 0 && t('importing.source.blankRows', { count: csv.blankRows }),
    unreadable.length > 0 && t('importing.source.unreadable', { names: unreadable.join(', ') }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Block>
      <Banner tone={csv ? 'neutral' : 'warning'} message={notes.join(' ')} />
    </Block>
  );
}
