import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Parts } from '../store/engine/parts';

/** Goes by the link rather than by the internet, as a group's server may be on its own network. */
export const watchNetwork: Parts['watchNetwork'] = (listener) => {
  addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
  AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      listener(true);
    }
  });
};
