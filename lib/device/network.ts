import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

// Left alone, NetInfo polls a Google address. The system's own word is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Offline until the system answers, so that nothing is attempted on a guess.
const online = createStore(() => false);
NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));

export const isOnline = online.getState;

/** Returns how to stop listening. */
export const onOnlineChange = (listener: (isOnline: boolean) => void) =>
  online.subscribe((value) => listener(value));
