import { useSyncExternalStore } from 'react';

import { isOnline, onOnlineChange } from '@/lib/device/network';

export const useIsOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
