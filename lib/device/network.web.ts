export const isOnline = () => navigator.onLine;

export function onOnlineChange(listener: (isOnline: boolean) => void) {
  const listening = new AbortController();
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => listener(isOnline()), { signal: listening.signal });
  }
  return () => listening.abort();
}
