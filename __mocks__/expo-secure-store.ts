export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = jest.fn(async (key) => keychain.get(checked(key)) ?? null);
export const setItemAsync = jest.fn(async (key, value) => {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(checked(key), value);
});
