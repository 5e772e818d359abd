import type { FormVideoInput, PhotoInput } from '../api/generated';
import { savePhoto } from '../body/photos';
import { saveFormVideo } from '../coaching/coachingApi';
import type { AppThunk } from '../store';

/** What the member enters beside the file, for each `MediaPurpose` that uses the queue. */
export interface UploadDetails {
  progressPhoto: Pick<PhotoInput, 'takenOn' | 'pose'>;
  formVideo: Pick<FormVideoInput, 'exerciseId' | 'question'>;
}

export type QueuedPurpose = keyof UploadDetails;

type AttachThunks = {
  [Purpose in QueuedPurpose]: (
    input: UploadDetails[Purpose] & { id: string; storageKey: string },
  ) => AppThunk;
};

/** Each creates the record of an uploaded file. It must upsert on `id` and throw on failure. */
export const ATTACH_THUNKS: AttachThunks = { progressPhoto: savePhoto, formVideo: saveFormVideo };
