import { create } from 'zustand';

export const useIsTrayOpen = create(() => false);

export const showTray = (isOpen: boolean) => useIsTrayOpen.setState(isOpen, true);
