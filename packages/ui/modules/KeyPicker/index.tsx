import { formatKeyType, type KeyKind, type SshKey } from '@core/services/sshKeys/sshKey';
import { Labelled, type LabelledProps } from '@ui/components/Field/Labelled';
import { useFieldBox } from '@ui/components/Field/useFieldBox';
import { Icon } from '@ui/components/Icon';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { useSshKeys } from '@ui/service/sshKeys';
import { space } from '@ui/theme/metrics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChooseKeySheet } from './ChooseKeySheet';

interface Props extends LabelledProps {
  /** The kind of keys that it offers. An imported file may still turn out to be of another. */
  kind: KeyKind;
  /** The chosen key's id. */
  value?: string;
  onChange(key: SshKey): void;
}

/** A form's field for a key. Choosing, importing and generating all happen in sheets, so the form stays as it is. */
export function KeyPicker({ label, hint, error, kind, value, onChange }: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const keys = useSshKeys().data?.records;
  const chosen = keys?.find(({ id }) => id === value);
  const problem = value && keys && !chosen ? t('sshKeys.picker.missing') : error;
  const box = useFieldBox(problem ? 'danger' : 'field');
  const text = chosen?.name ?? t('sshKeys.picker.choose');

  async function choose() {
    const key = await openSheet<SshKey>((close) => <ChooseKeySheet kind={kind} chosenId={value} onChoose={close} />);
    if (key) onChange(key);
  }

  return (
    <Labelled label={label} hint={hint} error={problem}>
      <Touchable role="combobox" aria-label={label} aria-valuetext={text} onPress={choose} style={[box, styles.box]}>
        <Text numberOfLines={1} color={chosen ? 'text' : 'textMuted'} style={styles.name}>
          {text}
        </Text>
        {chosen && (
          <Text variant="caption" color="textMuted">
            {formatKeyType(chosen)}
          </Text>
        )}
        <Icon glyph={ChevronDown} color="textMuted" size={18} />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingRight: space.md },
  name: { flex: 1 },
});
