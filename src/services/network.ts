import NetInfo from '@react-native-community/netinfo'

// By default the library pings a host to learn whether the internet is reachable.
// Without the ping only `isConnected`, which the system reports, means anything.
NetInfo.configure({ reachabilityShouldRun: () => false })

export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === true
}

/** False until the system has answered. */
export function useOnline(): boolean {
  return NetInfo.useNetInfo().isConnected === true
}
