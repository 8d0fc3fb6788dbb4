import { createFakeBilling } from './fakeBilling';

// The plan is in IndexedDB, so clearing that is a reinstall which the sandbox's history survives.
export const billing = createFakeBilling({
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, text) => localStorage.setItem(key, text),
});
