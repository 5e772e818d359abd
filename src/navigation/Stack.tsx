import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FailureView } from '@/screens/Startup/FailureView';
import type { AccentName } from '@/theme/colors';
import { ThemeScope } from '@/theme/ThemeScope';

import type { RootRoutes } from './routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** For players and editors. It is not a native modal, which would cover sheets and toasts. */
export const RISE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** For results. */
export const FADE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};

/** Returns a screen layout that sets the accent and keeps a rendering error to its own screen. */
export function createScreenLayout(accent: AccentName) {
  return function renderLayout({ children }: { children: ReactElement }) {
    return (
      <ThemeScope accent={accent}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => <FailureView onRetry={resetErrorBoundary} />}
        >
          {children}
        </ErrorBoundary>
      </ThemeScope>
    );
  };
}
