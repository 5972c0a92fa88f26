import { formatSqlType } from '@core/ports/sqlType';
import { needsScript, type Routine, type RoutineParameter } from '@core/services/routines/routine';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Row } from '@ui/components/Row';
import { Text } from '@ui/components/Text';
import { ValueField } from '@ui/modules/ValueField';
import { PATTERNS } from '@ui/modules/ValueField/typing';
import { useTranslation } from 'react-i18next';
import { type ParameterControl, useParameterEntry } from './useParameterForm';

export function Parameters({ routine, control }: { routine: Routine; control: ParameterControl }) {
  const { t } = useTranslation();
  const { parameters } = routine;

  if (needsScript(routine)) {
    return (
      <>
        <Block>
          <Banner tone="info" message={t('routines.script.why')} />
        </Block>
        {parameters.map((parameter) => (
          <ParameterRow key={parameter.name} parameter={parameter} />
        ))}
      </>
    );
  }
  return (
    <Block>
      {parameters.length === 0 && <Text color="textMuted">{t('routines.noParameters')}</Text>}
      {parameters.map((parameter) => (
        <ParameterField key={parameter.name} control={control} parameter={parameter} />
      ))}
    </Block>
  );
}

function ParameterRow({ parameter: { name, takes, type, tableType, isOutput } }: { parameter: RoutineParameter }) {
  const { t } = useTranslation();
  const typeText = takes === 'value' ? formatSqlType(type) : t(`routines.script.${takes}`);
  const direction = t(isOutput ? 'routines.output' : 'routines.input');
  return <Row title={name} detail={[tableType?.name, typeText, direction].filter(Boolean).join(' · ')} />;
}

interface FieldProps {
  control: ParameterControl;
  parameter: RoutineParameter;
}

function ParameterField({ control, parameter }: FieldProps) {
  const { t } = useTranslation();
  const { name, type, isOutput, hasDefault } = parameter;
  const field = useParameterEntry(control, parameter);
  const outputKey = field.entry.choice === 'default' ? 'routines.outputLeftOut' : 'routines.output';
  const direction = t(isOutput ? outputKey : 'routines.input');
  return (
    <ValueField
      {...field}
      name={name}
      type={type}
      offers={hasDefault === false ? ['null'] : ['null', 'default']}
      defaultText={parameter.default}
      hint={[direction, PATTERNS[type.name]].filter(Boolean).join(' · ')}
    />
  );
}
