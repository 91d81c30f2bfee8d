import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address to learn whether the internet is up.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Import it from here, and never from its package, so that it is configured before its first use. */
export { NetInfo };

/** Calls back on joining a network or getting another address, and not for every change of signal strength. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | null = null;
  return NetInfo.addEventListener(({ type, isConnected, details }) => {
    const network = `${type} ${isConnected} ${details && 'ipAddress' in details ? details.ipAddress : ''}`;
    if (isConnected && last !== null && network !== last) listener();
    last = network;
  });
}
