import { configure, useNetInfo } from '@react-native-community/netinfo';

// By default the library polls a third-party address to test reachability, and the app sends nothing but a photo.
configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
