import { space } from '@ui/theme/metrics';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Arch } from './Arch';
import { Button, type ButtonProps } from './Button';
import type { Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  action?: ButtonProps;
  failed?: boolean;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ icon, title, message, action, failed }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Arch icon={icon} dry={failed} />
      <View style={styles.words}>
        <Text role="heading" variant="title" style={styles.centred}>
          {title}
        </Text>
        <Text color="textMuted" selectable={failed} style={styles.centred}>
          {message}
        </Text>
      </View>
      {action && <Button kind={failed ? 'outlined' : 'primary'} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xl },
  words: { alignSelf: 'stretch', gap: space.sm },
  centred: { textAlign: 'center' },
});
