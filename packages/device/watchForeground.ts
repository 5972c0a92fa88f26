import { type Watched, WatchedValue } from '@core/ports/watched';
import { AppState } from 'react-native';

/** iOS's `inactive`, as under a permission prompt or Control Center, still counts as the foreground. */
export function watchForeground(): Watched<boolean> {
  const inForeground = new WatchedValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => inForeground.set(state !== 'background'));
  return inForeground;
}
