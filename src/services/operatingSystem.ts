import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

/** Each subscription returns the function that ends it. */
export interface OperatingSystem {
  subscribeToAppState(listener: (appState: AppStateStatus) => void): () => void;
  /** While subscribed, Android's back button calls `listener` and does not navigate. */
  subscribeToBackButton(listener: () => void): () => void;
  openAppSettings(): Promise<void>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
}

export const deviceOperatingSystem: OperatingSystem = {
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
