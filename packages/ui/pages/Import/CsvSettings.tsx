import {
  type CsvLayout,
  EXTRA_ROW_CHOICES,
  EXTRA_ROWS,
  LAST_HEADER_LINE,
  NO_HEADER,
  NO_SEPARATOR,
  SEPARATORS,
} from '@core/services/import/csv/layout';
import type { Reading } from '@core/services/import/reading';
import { DATE_ORDERS } from '@core/services/import/spelling/dates';
import type { Notation } from '@core/services/import/spelling/notation';
import { DECIMAL_MARKS } from '@core/services/import/spelling/numbers';
import { Block } from '@ui/components/Block';
import { Select } from '@ui/components/Field/Select';
import { SwitchRow } from '@ui/components/SwitchRow';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { SideBySide } from './SideBySide';

const SEPARATOR_NAMES = ['comma', 'semicolon', 'tab', 'bar', 'none'] as const;

interface Props {
  layout: CsvLayout;
  notation: Partial<Notation>;
  reading?: Reading;
  onLayout(change: Partial<CsvLayout>): void;
  onNotation(change: Partial<Notation>): void;
}

export function CsvSettings({ layout, notation, reading, onLayout, onNotation }: Props) {
  const { t } = useTranslation();
  const doubts = reading?.doubts ?? {};
  const extraRows = reading?.table.csv?.extraRows ?? {};
  const { decimalMark, dateOrder } = reading?.notation ?? notation;
  const lineLabel = (line: number) =>
    line === NO_HEADER ? t('importing.source.noHeader') : t('importing.source.line', { line });
  return (
    <>
      <Block>
        <SideBySide>
          <Select<string>
            label={t('importing.source.separator')}
            options={SEPARATOR_NAMES.map((name) => ({
              value: name === 'none' ? NO_SEPARATOR : SEPARATORS[name],
              label: t(`importing.source.separators.${name}`),
            }))}
            value={layout.separator}
            onChange={(separator) => onLayout({ separator })}
          />
          <Select
            label={t('importing.source.header')}
            options={range(NO_HEADER, LAST_HEADER_LINE + 1).map((line) => ({
              value: String(line),
              label: lineLabel(line),
            }))}
            value={String(layout.headerLine)}
            onChange={(line) => onLayout({ headerLine: Number(line) })}
          />
        </SideBySide>
        <SideBySide stacked={Boolean(doubts.decimalMark ?? doubts.dateOrder)}>
          <Select
            label={t('importing.source.decimalMark')}
            options={DECIMAL_MARKS.map((value) => ({ value, label: t(`importing.source.decimalMarks.${value}`) }))}
            value={doubts.decimalMark ? undefined : decimalMark}
            error={doubts.decimalMark}
            onChange={(chosen) => onNotation({ decimalMark: chosen })}
          />
          <Select
            label={t('importing.source.dateOrder')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`importing.source.dateOrders.${value}`) }))}
            value={doubts.dateOrder ? undefined : dateOrder}
            error={doubts.dateOrder}
            onChange={(chosen) => onNotation({ dateOrder: chosen })}
          />
        </SideBySide>
        {EXTRA_ROWS.filter((kind) => extraRows[kind] ?? layout[kind]).map((kind) => (
          <Select
            key={kind}
            label={t(`importing.source.${kind}`)}
            options={EXTRA_ROW_CHOICES.map((value) => ({ value, label: t(`importing.source.extraRows.${value}`) }))}
            value={layout[kind]}
            hint={extraRows[kind]}
            error={doubts[kind]}
            onChange={(chosen) => onLayout({ [kind]: chosen })}
          />
        ))}
      </Block>
      {reading?.table.csv?.hasGuards && (
        <SwitchRow
          title={t('importing.source.guards')}
          detail={t('importing.source.guardsDetail')}
          value={layout.removesGuards}
          onChange={(removesGuards) => onLayout({ removesGuards })}
        />
      )}
    </>
  );
}
