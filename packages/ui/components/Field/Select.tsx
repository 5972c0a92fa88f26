import { Picker } from '@react-native-picker/picker';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { fonts } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import type { ChoiceProps } from '../choice';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet/Sheet';
import { useOpenSheet } from '../Sheet/useOpenSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Labelled, type LabelledProps } from './Labelled';
import { useFieldBox } from './useFieldBox';

/** One of many values, through the system's picker: a drop-down on Android, a wheel in a sheet on iOS. */
export function Select<Value extends string>({ hint, error, ...choice }: ChoiceProps<Value> & LabelledProps) {
  const box = useFieldBox(error ? 'danger' : 'field');
  return (
    <Labelled label={choice.label} hint={hint} error={error}>
      <View style={box}>{Platform.OS === 'ios' ? <WheelButton {...choice} /> : <DropDown {...choice} />}</View>
    </Labelled>
  );
}

function pickerItems(options: ChoiceProps<string>['options']) {
  return options.map((option) => <Picker.Item key={option.value} label={option.label} value={option.value} />);
}

function DropDown<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const isChosen = options.some((option) => option.value === value);
  return (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.textMuted}
      style={[styles.dropDown, { color: colors.text, backgroundColor: colors.field }]}
    >
      {!isChosen && <Picker.Item label={t('common.choose')} value={value} />}
      {pickerItems(options)}
    </Picker>
  );
}

function WheelButton<Value extends string>(choice: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const text = choice.options.find((option) => option.value === choice.value)?.label ?? t('common.choose');

  async function choose() {
    const value = await openSheet<Value>((close) => <WheelSheet<Value> {...choice} onChange={close} />);
    if (value !== undefined) choice.onChange(value);
  }

  return (
    <Touchable role="combobox" aria-label={choice.label} aria-valuetext={text} onPress={choose} style={styles.button}>
      <Text numberOfLines={1} style={styles.buttonText}>
        {text}
      </Text>
      <Icon glyph={ChevronDown} color="textMuted" size={18} />
    </Touchable>
  );
}

function WheelSheet<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const first = options.find((option) => option.value === value) ?? options[0];
  const [shown, setShown] = useState(first?.value);
  return (
    <Sheet
      title={label}
      footer={<Button grow kind="primary" label={t('common.done')} onPress={() => onChange(shown)} />}
    >
      <Picker selectedValue={shown} onValueChange={setShown} itemStyle={[styles.wheelItem, { color: colors.text }]}>
        {pickerItems(options)}
      </Picker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dropDown: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    marginRight: space.sm,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  button: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  buttonText: { flex: 1 },
  wheelItem: { fontFamily: fonts.regular, fontSize: 17 },
});
