import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Braces from 'lucide-react-native/icons/braces';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Database from 'lucide-react-native/icons/database';
import Settings from 'lucide-react-native/icons/settings';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const TABS = [
  { name: 'Connections', icon: Database },
  { name: 'Queries', icon: SquareTerminal },
  { name: 'Scripts', icon: Braces },
  { name: 'Charts', icon: ChartColumn },
  { name: 'Settings', icon: Settings },
] as const;

/** Each tab is as wide as its label needs. With five equal tabs, "Connections" is cut short on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const ground = { backgroundColor: colors.surface, borderTopColor: colors.divider, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, ground]}>
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index].name === name;
        const color = selected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && { backgroundColor: colors.accentSoft }]} collapsable={false}>
              <Icon glyph={icon} color={color} />
            </View>
            <Text variant="label" color={color} allowFontScaling={false} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
  },
  icon: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.control, overflow: 'hidden' },
  label: { fontSize: 11 },
});
