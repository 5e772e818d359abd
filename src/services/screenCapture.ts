import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenCapture {
  /** Blanks screenshots and Android's app-switcher snapshot until the returned function is called. */
  preventCapture(tag: string): () => void;
}

export const deviceScreenCapture: ScreenCapture = {
  preventCapture(tag) {
    const prevention = preventScreenCaptureAsync(tag);
    return () => void prevention.then(() => allowScreenCaptureAsync(tag));
  },
};
