import { useColors } from '@ui/theme/useColors';
import { Switch } from 'react-native';
import type { Glyph } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.switchTrack, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
