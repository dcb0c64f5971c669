/** NetInfo ignores the `online` event in browsers that have `navigator.connection`, so this listens directly. */
export function watchConnectivity(
  _serverUrl: string,
  onChange: (isConnected: boolean) => void,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  window.addEventListener('online', () => onChange(true), { signal });
  window.addEventListener('offline', () => onChange(false), { signal });
  return () => abortController.abort();
}
