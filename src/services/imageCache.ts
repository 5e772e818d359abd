import { Image } from 'expo-image';

export interface ImageCache {
  /** Removes every downloaded image from memory and from disk. */
  clearImages(): Promise<void>;
}

export const deviceImageCache: ImageCache = {
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
