import type { AppStateStatus } from 'react-native';

import type { OperatingSystem } from '@/services/operatingSystem';

export class FakeOperatingSystem implements OperatingSystem {
  hasOpenedAppSettings = false;
  private readonly appStateListeners = new Set<(appState: AppStateStatus) => void>();

  readonly openAppSettings = async () => {
    this.hasOpenedAppSettings = true;
  };

  readonly openUrl = async () => undefined;

  subscribeToAppState(listener: (appState: AppStateStatus) => void) {
    this.appStateListeners.add(listener);
    return () => void this.appStateListeners.delete(listener);
  }

  subscribeToBackButton() {
    return () => undefined;
  }

  setAppState(appState: AppStateStatus): void {
    this.appStateListeners.forEach((listener) => listener(appState));
  }
}
