import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { AppShell } from '@/navigation/AppShell';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { FONT_FILES } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppShell services={services} onReady={SplashScreen.hide}>
      <RootNavigator />
    </AppShell>
  );
}
