import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/device';

/** Call once per JavaScript runtime: configuring NetInfo removes its existing listeners. */
export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo tests reachability on iOS with requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // fetch() returns a cached state, which can be stale after the process was suspended.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnlineState(state))),
  };
}

/** Ignores `isInternetReachable`, which is always false on iOS without the reachability test. */
function isOnlineState(state: NetInfoState): boolean {
  // Android reports `unknown` as disconnected, both at start-up and for transports such as USB.
  return state.type === NetInfoStateType.unknown || state.isConnected !== false;
}
