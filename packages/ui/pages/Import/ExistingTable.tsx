import { hasRows, type ObjectName } from '@core/services/catalog/databaseObject';
import type { TableDescription } from '@core/services/catalog/tableDescription';
import { fillableColumns, type ImportPlan } from '@core/services/import/plan';
import { quoteName } from '@core/tsql/quoteName';
import { Block } from '@ui/components/Block';
import { Select } from '@ui/components/Field/Select';
import { Loaded } from '@ui/components/Loaded';
import { Section } from '@ui/components/Section';
import { useObjects } from '@ui/service/catalog';
import { useTranslation } from 'react-i18next';
import type { Target } from './useTarget';

/** No column has an empty name. */
const SKIP = '';

const keyOf = ({ schema, name }: ObjectName) => quoteName(schema, name);

interface Props {
  connectionId: string;
  target: Target;
  plan?: ImportPlan;
}

export function ExistingTable({ connectionId, target, plan }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={useObjects(connectionId)}>
        {(objects) => (
          <Block>
            <Select
              label={t('importing.target.table')}
              options={objects
                .filter(hasRows)
                .map((each) => ({ value: keyOf(each), label: `${each.schema}.${each.name}` }))}
              value={target.existing && keyOf(target.existing)}
              onChange={(key) => target.setExisting(objects.find((each) => keyOf(each) === key))}
            />
          </Block>
        )}
      </Loaded>
      {target.description && (
        <Loaded query={target.description}>
          {(table) => plan && <Columns table={table} target={target} plan={plan} />}
        </Loaded>
      )}
    </>
  );
}

function Columns({ table, target, plan }: { table: TableDescription; target: Target; plan: ImportPlan }) {
  const { t } = useTranslation();
  const columns = fillableColumns(table);
  const named = (name: string) => columns.find((column) => column.name === name);
  const options = columns.map(({ name, generated }) => ({
    value: name,
    label: generated ? t('importing.target.identity', { name }) : name,
  }));
  return (
    <Section title={t('importing.target.mapping')}>
      <Block>
        {plan.reading.columns.map(({ name }, at) => (
          <Select
            key={name}
            label={name}
            hint={plan.mapping[at]?.declaredType}
            options={[{ value: SKIP, label: t('importing.target.skip') }, ...options]}
            value={plan.mapping[at]?.name ?? SKIP}
            onChange={(chosen) => target.mapColumn(name, named(chosen))}
          />
        ))}
      </Block>
    </Section>
  );
}
