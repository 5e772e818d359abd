import type { Appearance, ThemePreference } from '@/services/appearance';

export class FakeAppearance implements Appearance {
  nativeTheme: ThemePreference = 'system';
  private preference: ThemePreference = 'system';

  loadPreference() {
    return this.preference;
  }

  savePreference(preference: ThemePreference) {
    this.preference = preference;
  }

  applyNativeTheme(preference: ThemePreference) {
    this.nativeTheme = preference;
  }
}
