/** A phone's ways back all pass through the navigator, which can be told to wait. */
export function useBrowserBack(_path: string, _mustAsk: () => boolean) {}
