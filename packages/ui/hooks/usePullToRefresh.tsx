import { useColors } from '@ui/theme/useColors';
import { RefreshControl } from 'react-native';

/** A list's `refreshControl` in the theme's colours. `refreshing` is for a refresh that a pull began, and no other. */
export function usePullToRefresh(refreshing: boolean, onRefresh: () => void) {
  const { accent, surface } = useColors();
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => onRefresh()}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
