import type { Biometrics } from '@/services/biometrics';

export class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  isOwnerPresent = true;

  async isAvailable() {
    return this.isEnrolled;
  }

  async authenticateOwner() {
    return this.isEnrolled && this.isOwnerPresent;
  }
}
