import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe calls a third party, and says nothing about our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === false)),
  };
}
