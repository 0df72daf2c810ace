import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../../types/network';

// By default NetInfo polls a Google URL on iOS to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor: NetworkMonitor = {
  // `isConnected` is null while the state is unknown, which permits a retry.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
