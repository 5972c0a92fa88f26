import { messageOf } from '@core/ports/errors';
import { isCut } from '@core/services/rows/row';
import { exactText } from '@core/values/exactText';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { Choices } from '@ui/modules/ValueField/Choices';
import { FieldFrame } from '@ui/modules/ValueField/FieldFrame';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { largeValueWords } from './cellWords';
import { offersOf } from './edits';
import { type FieldProps, useEntry } from './useEntry';

/** More than two lines hold. */
const MAX_SUMMARY_CHARACTERS = 300;

/** A column that the server alone writes. */
export function GeneratedField({ hint, ...props }: FieldProps & { hint: string }) {
  const { t } = useTranslation();
  const { name, declaredType } = props.form.columns[props.index];
  return (
    <FieldFrame name={name} typeName={declaredType} hint={hint}>
      <Summary text={props.form.row ? summaryOf(props) : t('table.record.setOnSave')} />
    </FieldFrame>
  );
}

/** A value that no one would type. It can be left as it is, or give way to NULL or the default. */
export function UntypedField({ hint, ...props }: FieldProps & { hint: string }) {
  const { t } = useTranslation();
  const column = props.form.columns[props.index];
  const { name, declaredType } = column;
  const { entry, onChange } = useEntry(props, { choice: 'text', text: summaryOf(props) });
  const offers = offersOf(props.form.table, column);
  const chosen = offers.find((choice) => choice === entry.choice);
  const choices = <Choices name={name} choices={offers} entry={entry} onChange={onChange} />;
  return (
    <FieldFrame name={name} typeName={declaredType} hint={hint} choices={choices}>
      <Summary text={chosen ? t(`valueField.choice.${chosen}`) : entry.text} />
    </FieldFrame>
  );
}

export function LoadingField({ error, onRetry, ...props }: FieldProps & { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { name, declaredType } = props.form.columns[props.index];
  return (
    <FieldFrame
      name={name}
      typeName={declaredType}
      hint={t('common.loading')}
      error={error ? messageOf(error) : undefined}
    >
      <Summary text={summaryOf(props)} />
      {error ? <IconButton outlined icon={RefreshCw} label={t('common.tryAgain')} onPress={onRetry} /> : null}
    </FieldFrame>
  );
}

function summaryOf({ form, index }: FieldProps): string {
  const { type } = form.columns[index];
  const cell = form.row?.cells[index] ?? null;
  if (cell === null) return 'NULL';
  return largeValueWords(type, cell) ?? exactText(type, isCut(cell) ? cell.prefix : cell, MAX_SUMMARY_CHARACTERS);
}

function Summary({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.summary, { borderColor: colors.divider }]}>
      <Text variant="mono" color="textMuted" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
