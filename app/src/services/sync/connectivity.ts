import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange` when the network changes. That is a reason to try the server, never a gate. */
export function watchConnectivity(
  serverUrl: string,
  onChange: (isConnected: boolean) => void,
): () => void {
  // By default NetInfo probes a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });
  let previousNetwork: string | undefined;
  return NetInfo.addEventListener(
    ({ type, isConnected, isInternetReachable }) => {
      // NetInfo also reports the current state on subscription, and every change of signal strength.
      const network = `${type}/${isConnected}/${isInternetReachable !== false}`;
      if (previousNetwork !== undefined && network !== previousNetwork)
        onChange(isConnected !== false);
      previousNetwork = network;
    },
  );
}
