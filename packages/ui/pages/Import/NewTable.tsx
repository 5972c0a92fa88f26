import type { SqlColumn } from '@core/ports/sqlClient';
import type { TableColumn } from '@core/services/catalog/tableDescription';
import { type ImportPlan, newColumn, parseNewType } from '@core/services/import/plan';
import { checkNewName } from '@core/services/structure/checkNewName';
import { Block } from '@ui/components/Block';
import { Field } from '@ui/components/Field/Field';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { useEditText } from '@ui/components/Sheet/useEditText';
import { type MenuAction, useMenu } from '@ui/components/Sheet/useMenu';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import type { Target } from './useTarget';

export function NewTable({ target, plan: { reading, mapping } }: { target: Target; plan: ImportPlan }) {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const actionsFor = useColumnActions(target);
  const { schema, name } = target.newName;
  return (
    <>
      <Block>
        <Field
          label={t('importing.target.schema')}
          value={schema}
          onChangeText={(text) => target.rename({ schema: text })}
        />
        <Field label={t('importing.target.name')} value={name} onChangeText={(text) => target.rename({ name: text })} />
      </Block>
      <Section title={t('importing.target.columns')}>
        {reading.columns.map((source, at) => (
          <Row
            key={source.name}
            title={(mapping[at] ?? source).name}
            value={mapping[at]?.declaredType ?? t('importing.target.skipped')}
            color={mapping[at] ? 'text' : 'textMuted'}
            onPress={() => showMenu(source.name, actionsFor(source, mapping[at]))}
          />
        ))}
      </Section>
    </>
  );
}

function useColumnActions({ mapColumn }: Target) {
  const { t } = useTranslation();
  const editText = useEditText();

  return (source: SqlColumn, column: TableColumn | undefined): MenuAction[] => {
    const save = (change: Partial<SqlColumn>) => mapColumn(source.name, newColumn({ ...source, ...column, ...change }));
    if (!column) return [{ label: t('importing.target.include'), icon: Plus, onPress: () => save({}) }];

    const changeType = () =>
      editText({
        title: column.name,
        label: t('importing.target.type'),
        mono: true,
        initial: column.declaredType,
        check: (text) => (parseNewType(text) ? undefined : t('importing.target.badType')),
        save: async (text) => save({ type: parseNewType(text) }),
      });
    const rename = () =>
      editText({
        title: t('common.rename'),
        label: t('common.name'),
        initial: column.name,
        check: (text) => checkNewName('column', text),
        save: async (text) => save({ name: text.trim() }),
      });
    return [
      { label: t('importing.target.changeType'), icon: Type, onPress: changeType },
      { label: t('common.rename'), icon: Pencil, onPress: rename },
      { label: t('importing.target.skip'), icon: Ban, onPress: () => mapColumn(source.name, undefined) },
    ];
  };
}
