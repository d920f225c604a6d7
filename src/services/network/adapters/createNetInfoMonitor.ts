import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown; requests are tried then.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
