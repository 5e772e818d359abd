import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(tag: string): () => void;
}

export const deviceKeepAwake: KeepAwake = {
  acquireLock(tag) {
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
