import NetInfo from '@react-native-community/netinfo';

/** Calls back when the device gains or loses its network. Returns a function that stops. */
export function watchNetwork(serverUrl: string, onChange: (connected: boolean) => void) {
  // Left alone, NetInfo would ping Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
