import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export interface Biometrics {
  /** True when the phone has a face, fingerprint or passcode to check. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when it fails or is canceled. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
}

export const deviceBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
