// The real library, over a stand-in for its native half. Like iOS, it reports no reachability.
import { DeviceEventEmitter, NativeModules } from 'react-native';

let state = { type: 'wifi', isConnected: true };

Object.assign(NativeModules.RNCNetInfo, { getCurrentState: async () => state });

export function setConnected(isConnected) {
  state = { type: isConnected ? 'wifi' : 'none', isConnected };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

export default jest.requireActual('@react-native-community/netinfo').default;
