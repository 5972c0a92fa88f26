import { type Watched, WatchedValue } from '@core/ports/watched';
import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';

export function watchNetworkId(inForeground: Watched<boolean>): Watched<string | null> {
  // NetInfo would otherwise poll a Google address to learn whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const networkId = new WatchedValue<string | null>(NetInfoStateType.unknown);
  NetInfo.addEventListener((state) => networkId.set(idOf(state)));
  // iOS tells a suspended app of no change.
  inForeground.subscribe((hasReturned) => hasReturned && NetInfo.refresh());
  return networkId;
}

/** `isConnected` is also false while the kind of network is unknown, and that must not stop a connection. */
function idOf(state: NetInfoState): string | null {
  if (state.type === NetInfoStateType.none) return null;
  if (state.type === NetInfoStateType.wifi) return `${state.type} ${state.details.ipAddress}`;
  return state.type;
}
