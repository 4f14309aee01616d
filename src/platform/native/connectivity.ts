import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

// By default NetInfo polls a Google host, and Sheaf contacts no server but its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // isConnected is null while the state is unknown, and a request may then succeed.
  onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
