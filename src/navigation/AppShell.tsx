import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { FailedReadBanner } from '@/components/domain/status/FailedReadBanner';
import { ScreenBannerContext } from '@/components/ui/ScreenBanner';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppRuntimeContext, useSessionManager, useSessionState } from '@/hooks/useServices';
import { FailureView } from '@/screens/Startup/FailureView';
import type { Services } from '@/services/services';
import { SessionManager } from '@/store/session/sessionManager';
import { ThemePreferenceProvider } from '@/theme/ThemePreferenceProvider';
import { useTheme } from '@/theme/ThemeScope';

const SCREEN_BANNER = <FailedReadBanner />;

interface SessionProvidersProps {
  /** Called once the stored session has been read and there is something to show. */
  onReady?: () => void;
  children: ReactNode;
}

/** Provides the services, the theme, the session's store and navigation to its children. */
export function AppShell({ services, ...props }: SessionProvidersProps & { services: Services }) {
  const [runtime] = useState(() => ({ services, sessionManager: new SessionManager(services) }));

  useEffect(() => {
    void runtime.sessionManager.restoreSession();
    return () => void runtime.sessionManager.closeSession();
  }, [runtime]);

  return (
    <AppRuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemePreferenceProvider appearance={services.appearance}>
              <SessionProviders {...props} />
            </ThemePreferenceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppRuntimeContext>
  );
}

function SessionProviders({ onReady, children }: SessionProvidersProps) {
  const sessionManager = useSessionManager();
  const session = useSessionState();
  const { colors, scheme } = useTheme();
  const isRestoring = session.status === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      onReady?.();
    }
  }, [isRestoring, onReady]);

  if (isRestoring) {
    return null;
  }
  if (session.status === 'failed') {
    return <FailureView onRetry={() => sessionManager.restoreSession()} />;
  }
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <Provider key={session.status} store={session.store}>
      <NavigationContainer theme={navigationTheme}>
        <ToastHost>
          <BottomSheetModalProvider>
            <ScreenBannerContext value={SCREEN_BANNER}>{children}</ScreenBannerContext>
          </BottomSheetModalProvider>
        </ToastHost>
      </NavigationContainer>
    </Provider>
  );
}
