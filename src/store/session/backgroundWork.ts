import type { Services } from '@/services/services';

import { commentOutbox } from '../community/commentOutbox';
import { postOutbox } from '../community/postOutbox';
import { chatOutbox } from '../concierge/outbox';
import { watchLiveEvents } from '../live/liveConnection';
import { UploadQueue } from '../media/uploadQueue';
import { checkDeviceTimeZone } from '../member/profile';
import { watchPush } from '../notifications/watchPush';
import type { MemberStore } from '../store';
import type { RetryingTask } from '../sync/retryingTask';
import { watchWearables } from '../wearables/watchWearables';
import { watchDevice } from './watchDevice';

interface Dependencies {
  services: Services;
  syncTask: RetryingTask;
  sessionSignal: AbortSignal;
}

/** Starts the watchers, the queues and the first sync, all of which stop with `sessionSignal`. */
export async function startBackgroundWork(
  store: MemberStore,
  { services, syncTask, sessionSignal }: Dependencies,
): Promise<void> {
  store.dispatch(watchDevice());
  watchWearables(store, sessionSignal);
  watchLiveEvents(store, sessionSignal);
  watchPush(store, sessionSignal);
  await new UploadQueue(store, sessionSignal).start();
  await chatOutbox.start(store, sessionSignal);
  await postOutbox.start(store, sessionSignal);
  await commentOutbox.start(store, sessionSignal);
  sessionSignal.addEventListener('abort', () => services.audioPlayer.unloadTrack());
  await store.dispatch(checkDeviceTimeZone());
  // After a new sign-in, the profile to compare with arrives with the first sync.
  void syncTask
    .requestRun()
    .then(() => (sessionSignal.aborted ? undefined : store.dispatch(checkDeviceTimeZone())));
}
