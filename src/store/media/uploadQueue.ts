import type { Problem } from '../api/generated';
import { getRejection } from '../api/problems';
import { selectIsInForeground } from '../member/deviceSlice';
import type { MemberStore } from '../store';
import { subscribeToChanges } from '../subscribeToChanges';
import { RetryingTask } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { ATTACH_THUNKS, type QueuedPurpose } from './definitions';
import { uploadMedia } from './uploadFile';
import { publishUploads, removeUpload, saveUploadRejection } from './uploads';
import { progressChanged, selectUploads, type QueuedUpload } from './uploadsSlice';

/** A change in any of these starts an attempt. */
const TRIGGER_SELECTORS = [selectUploads, selectIsOffline, selectIsInForeground];

export const MISSING_FILE_PROBLEM: Problem = {
  title: 'Not Found',
  status: 404,
  code: 'notFound',
  detail: 'the queued file is missing on the device',
};

/** Sends the queued uploads one at a time, apart from the sync, so that a video delays no record. */
export class UploadQueue {
  private activeTransfer: { uploadId: string; controller: AbortController } | null = null;

  constructor(
    private readonly store: MemberStore,
    private readonly sessionSignal: AbortSignal,
  ) {}

  /** Loads the stored uploads and follows the store until the session ends. */
  async start(): Promise<void> {
    const task = new RetryingTask(() => this.runAttempt(), this.sessionSignal);
    subscribeToChanges(this.store, this.sessionSignal, TRIGGER_SELECTORS, () => {
      if (this.activeTransfer && !this.isQueued(this.activeTransfer.uploadId)) {
        this.activeTransfer.controller.abort();
      }
      void task.requestRun();
    });
    await this.store.dispatch(publishUploads());
  }

  private isQueued(uploadId: string): boolean {
    return selectUploads(this.store.getState()).some(({ id }) => id === uploadId);
  }

  private async runAttempt(): Promise<boolean> {
    let isComplete = true;
    for (const upload of selectUploads(this.store.getState())) {
      if (this.sessionSignal.aborted || selectIsOffline(this.store.getState())) {
        break;
      }
      if (!upload.rejection && this.isQueued(upload.id)) {
        await this.settleUpload(upload).catch(() => (isComplete = false));
      }
    }
    return isComplete;
  }

  /** Removes or rejects `upload`, and throws when it has to be retried. */
  private async settleUpload(upload: QueuedUpload): Promise<void> {
    const { dispatch } = this.store;
    if (upload.uri === null) {
      return dispatch(saveUploadRejection(upload.id, MISSING_FILE_PROBLEM));
    }
    const controller = new AbortController();
    this.activeTransfer = { uploadId: upload.id, controller };
    try {
      await this.sendUpload(upload, upload.uri, controller.signal);
      await dispatch(removeUpload(upload));
    } catch (error) {
      const rejection = getRejection(error);
      if (!rejection) {
        throw error;
      }
      await dispatch(saveUploadRejection(upload.id, rejection));
    } finally {
      this.activeTransfer = null;
      dispatch(progressChanged(null));
    }
  }

  private async sendUpload<Purpose extends QueuedPurpose>(
    { id, purpose, details, mimeType }: QueuedUpload<Purpose>,
    uri: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { dispatch } = this.store;
    const onProgress = (fraction: number) => dispatch(progressChanged({ uploadId: id, fraction }));
    onProgress(0);
    const { storageKey } = await dispatch(
      uploadMedia(purpose, { file: { uri, mimeType }, idempotencyKey: id, signal, onProgress }),
    );
    await dispatch(ATTACH_THUNKS[purpose]({ ...details, id, storageKey }));
  }
}
