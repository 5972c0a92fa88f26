import { FlatList, type FlatListProps } from 'react-native';

/** The screen in sight and one on each side. FlatList's own 21 take seconds to fill with swipeable rows or charts. */
const SCREENS_MOUNTED = 3;

/** A list of saved items, which may lie under a search field. */
export function List<Item>(props: FlatListProps<Item>) {
  return <FlatList windowSize={SCREENS_MOUNTED} keyboardShouldPersistTaps="handled" {...props} />;
}
