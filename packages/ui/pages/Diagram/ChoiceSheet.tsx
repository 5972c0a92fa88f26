import type { DatabaseObject } from '@core/services/catalog/databaseObject';
import { chooseTables, EVERY_TABLE, MAX_TABLES, type TableChoice } from '@core/services/diagram/chooseTables';
import { counted } from '@ui/assets/i18n/counted';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field/Field';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { SwitchRow } from '@ui/components/SwitchRow';
import { groups } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  objects: DatabaseObject[];
  initial: TableChoice;
  onChoose(choice: TableChoice): void;
}

export function ChoiceSheet({ objects, initial, onChoose }: Props) {
  const { t } = useTranslation();
  const [leftOutSchemas, setLeftOut] = useState(initial.leftOutSchemas);
  const [nameContains, setNameContains] = useState(initial.nameContains);
  const choice = { leftOutSchemas, nameContains };
  const schemas = groups(chooseTables(objects, EVERY_TABLE), ({ schema }) => schema);
  const chosen = counted(chooseTables(objects, choice).length);
  const isOverLimit = chosen.count > MAX_TABLES;

  const footer = (
    <Button
      grow
      kind="primary"
      label={t(isOverLimit ? 'diagram.choose.overLimit' : 'diagram.choose.draw', { ...chosen, limit: MAX_TABLES })}
      disabled={chosen.count === 0 || isOverLimit}
      onPress={() => onChoose(choice)}
    />
  );

  return (
    <FormSheet title={t('diagram.choose.title')} hasChanges={nameContains !== initial.nameContains} footer={footer}>
      <Block>
        <Field label={t('diagram.choose.nameContains')} value={nameContains} onChangeText={setNameContains} />
      </Block>
      <SwitchRow
        title={t('diagram.choose.allSchemas')}
        value={leftOutSchemas.length === 0}
        onChange={(isOn) => setLeftOut(isOn ? [] : schemas.map(([schema]) => schema))}
      />
      {schemas.map(([schema, tables]) => (
        <SwitchRow
          key={schema}
          title={schema}
          detail={t('diagram.tables', counted(tables.length))}
          value={!leftOutSchemas.includes(schema)}
          onChange={(isOn) =>
            setLeftOut(isOn ? leftOutSchemas.filter((other) => other !== schema) : [...leftOutSchemas, schema])
          }
        />
      ))}
    </FormSheet>
  );
}
