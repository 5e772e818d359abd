import { createContext, use, type ReactNode } from 'react';

/** Holds what a screen shows between its header and its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenBanner() {
  return use(ScreenBannerContext);
}
