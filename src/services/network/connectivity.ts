import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// NetInfo's default reachability check sends requests to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online. */
function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export async function isDeviceOnline(): Promise<boolean> {
  return isOnlineState(await NetInfo.fetch());
}

/** Returns the unsubscribe function. */
export function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state => listener(isOnlineState(state)));
}
