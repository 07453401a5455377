import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

// Not `isInternetReachable`: a backend on the station's own network needs no internet.
const connected = (state: NetworkState): boolean => state.isConnected !== false;

export async function isOnline(): Promise<boolean> {
  return connected(await getNetworkStateAsync());
}

/** Returns the way to stop listening. */
export function onOnlineChange(listener: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(connected(state)));
  return () => subscription.remove();
}
