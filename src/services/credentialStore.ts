import * as SecureStore from 'expo-secure-store';

export interface StoredCredentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface CredentialStore {
  /** Resolves to null when no member is signed in. A rejection does not mean signed out. */
  loadCredentials(): Promise<StoredCredentials | null>;
  saveCredentials(credentials: StoredCredentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

const KEY = 'credentials';

// Background audio syncs while the phone is locked, when the default class denies reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceCredentialStore: CredentialStore = {
  async loadCredentials() {
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredCredentials);
  },
  saveCredentials: (credentials) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
