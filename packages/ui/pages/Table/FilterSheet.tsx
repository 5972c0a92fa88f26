import type { SqlType } from '@core/ports/sqlType';
import { columnNamed, shownColumns } from '@core/services/rows/columns';
import type { OpenTable } from '@core/services/rows/RowService';
import { type FilterRule, operatorsFor } from '@core/services/rows/rowQuery';
import { checkFilter } from '@core/services/rows/statements/filter';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Labelled } from '@ui/components/Field/Labelled';
import { Select } from '@ui/components/Field/Select';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { Control } from '@ui/modules/ValueField/Control';
import { takesEmptyText } from '@ui/modules/ValueField/entry';
import { MAX_ONE_LINE_LENGTH, PATTERNS } from '@ui/modules/ValueField/typing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const ONE_LINE_OF_TEXT: SqlType = { name: 'nvarchar', length: MAX_ONE_LINE_LENGTH };

interface Props {
  table: OpenTable;
  /** Undefined for a new one. */
  rule?: FilterRule;
  onApply(rule: FilterRule): void;
}

export function FilterSheet({ table, rule, onApply }: Props) {
  const { t } = useTranslation();
  const columns = shownColumns(table);
  const [draft, setDraft] = useState<FilterRule>(rule ?? { column: columns[0].name, op: 'eq' });
  const [error, setError] = useState<string>();
  const { value = '' } = draft;
  const column = columnNamed(table, draft.column);
  const operators = operatorsFor(column);
  const op = operators.includes(draft.op) ? draft.op : operators[0];
  const takesValue = op !== 'isNull' && op !== 'notNull';

  function change(part: Partial<FilterRule>) {
    setDraft({ ...draft, ...part });
    setError(undefined);
  }

  function apply() {
    const applied = { column: column.name, op, value: takesValue ? value : undefined };
    const problem = checkFilter(table, applied);
    if (problem) setError(problem);
    else onApply(applied);
  }

  return (
    <FormSheet
      title={t(rule ? 'table.filter.change' : 'table.filter.new')}
      hasChanges={value !== (rule?.value ?? '')}
      footer={<Button grow kind="primary" label={t('table.filter.apply')} onPress={apply} />}
    >
      <Block>
        <Select
          label={t('table.filter.column')}
          options={columns.map(({ name }) => ({ value: name, label: name }))}
          value={column.name}
          onChange={(name) => change({ column: name })}
        />
        <Select
          label={t('table.filter.operator')}
          options={operators.map((operator) => ({ value: operator, label: t(`table.filter.operators.${operator}`) }))}
          value={op}
          onChange={(operator) => change({ op: operator })}
        />
        {takesValue && (
          <Labelled
            label={t('table.filter.value')}
            hint={op === 'like' ? t('table.filter.wildcards') : PATTERNS[column.type.name]}
            error={error}
          >
            <Control
              name={t('table.filter.value')}
              type={op === 'like' || takesEmptyText(column.type) ? ONE_LINE_OF_TEXT : column.type}
              entry={{ choice: 'text', text: value }}
              onChange={({ text }) => change({ value: text })}
              invalid={error !== undefined}
            />
          </Labelled>
        )}
      </Block>
    </FormSheet>
  );
}
