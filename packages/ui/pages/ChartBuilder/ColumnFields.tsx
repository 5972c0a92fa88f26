import {
  type ChartDesign,
  type ColumnChoice,
  type ColumnRef,
  canBeX,
  canSplit,
  isSameColumn,
} from '@core/chart/design';
import { Select } from '@ui/components/Field/Select';
import { useTranslation } from 'react-i18next';
import { ValuePicker } from './ValuePicker';

const NONE = 'none';

interface Props {
  design: ChartDesign;
  columns: ColumnChoice[];
  onChange(changes: Partial<ChartDesign>): void;
}

/** Which columns the chart draws. */
export function ColumnFields({ design, columns, onChange }: Props) {
  const { t } = useTranslation();
  const isDrawn = ({ ref }: ColumnChoice) => [design.x, ...design.ys].some((drawn) => isSameColumn(drawn, ref));
  const splitters = columns.filter((column) => !isDrawn(column) || isSameColumn(column.ref, design.split));
  return (
    <>
      <ValuePicker design={design} columns={columns} onChange={(ys) => onChange({ ys })} />
      <ColumnSelect
        label={t(`charts.builder.x.${design.type}`)}
        noneLabel={t('charts.builder.rowNumber')}
        columns={columns.filter((column) => canBeX(design.type, column))}
        value={design.x}
        onChange={(x) => onChange({ x, split: isSameColumn(x, design.split) ? null : design.split })}
      />
      {canSplit(design) && (splitters.length > 0 || design.split) && (
        <ColumnSelect
          label={t('charts.builder.split')}
          noneLabel={t('charts.builder.noSplit')}
          columns={splitters}
          value={design.split}
          onChange={(split) => onChange({ split })}
        />
      )}
    </>
  );
}

interface SelectProps {
  label: string;
  noneLabel: string;
  columns: ColumnChoice[];
  value: ColumnRef | null;
  onChange(value: ColumnRef | null): void;
}

/** Shows no choice for a column that the query no longer has. */
function ColumnSelect({ label, noneLabel, columns, value, onChange }: SelectProps) {
  const options = [
    ...columns.map((column) => ({ value: String(column.index), label: column.label, ref: column.ref })),
    { value: NONE, label: noneLabel, ref: null },
  ];
  return (
    <Select
      label={label}
      options={options}
      value={options.find(({ ref }) => isSameColumn(ref, value))?.value}
      onChange={(chosen) => onChange(options.find((option) => option.value === chosen)?.ref ?? null)}
    />
  );
}
