/** Set when the app is built. Without one the app works, and contacts no server of ours. */
export const backendAddress = process.env.EXPO_PUBLIC_BACKEND_URL?.trim().replace(/\/+$/, '');
