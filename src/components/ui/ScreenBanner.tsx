import { createContext, use, type ReactNode } from 'react';

/** Holds what `Screen` and `ListScreen` show between their header and their content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenBanner() {
  return use(ScreenBannerContext);
}
