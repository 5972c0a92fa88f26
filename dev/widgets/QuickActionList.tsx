import { useWatched } from '@ui/hooks/useWatched';
import { lightColors } from '@ui/theme/colors';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { MemoryAppLinks } from '../standIns/MemoryAppLinks';

/** What a long press on the app's icon would offer. */
export function QuickActionList({ appLinks, onOpen }: { appLinks: MemoryAppLinks; onOpen(link: string): void }) {
  const actions = useWatched(appLinks.quickActions);
  return (
    <View role="menu" aria-label="Quick actions" style={styles.menu}>
      {actions.map(({ title, link }) => (
        <Pressable key={link} role="menuitem" onPress={() => onOpen(link)}>
          <Text style={styles.action}>{title}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { width: 240, borderRadius: 14, backgroundColor: lightColors.surface },
  action: { paddingHorizontal: 16, paddingVertical: 12, fontSize: 17, color: lightColors.text },
});
