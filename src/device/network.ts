import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import type { Parts } from '../store/engine/parts';

/** Goes by the link rather than by the internet, as a group's server may be on its own network. */
export const watchNetwork: Parts['watchNetwork'] = (listener) => {
  let last: NetworkState = {};
  addNetworkStateListener((state) => {
    // Android repeats the same state at each change of signal strength, and each would start a sync.
    if (!shallow(state, last)) {
      last = state;
      listener(state.isConnected !== false);
    }
  });
  AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      listener(true);
    }
  });
};
