import { createContext, use, useSyncExternalStore } from 'react';

import type { Services } from '@/services/services';
import type { SessionManager, SessionState } from '@/store/session/sessionManager';

interface AppRuntime {
  services: Services;
  sessionManager: SessionManager;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('AppRuntimeContext has no provider');
  }
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useSessionManager(): SessionManager {
  return useAppRuntime().sessionManager;
}

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}
