import type { TestDevice } from '@testing/TestDevice';

import type { AudioSession } from '../../api/generated';
import { selectCatalog } from '../../member/selectors';
import { startPlayback } from '../playback';

/** Resolves once the title is playing. */
export async function playTitle(phone: TestDevice, audioSessionId: string): Promise<AudioSession> {
  const session = selectCatalog(phone.store.getState()).audioSessions.find(
    ({ id }) => id === audioSessionId,
  );
  if (!session) {
    throw new Error(`audio session ${audioSessionId} is not in the catalog`);
  }
  await Promise.all([
    phone.services.audioPlayer.waitForNextLoad(),
    phone.store.dispatch(startPlayback(session)),
  ]);
  return session;
}
