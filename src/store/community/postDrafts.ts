import { listDrafts, writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import type { PickedPhoto } from '@/services/mediaPicker';

import type { BadgeDefinition } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { getMemberDirectory } from '../member/directories';
import type { AppThunk } from '../store';
import { invalidateStoredValue, saveStoredValue } from '../storedValues';

/** What a post shares beside its text. Each subject has a draft of its own. */
export interface PostSubject {
  workoutId?: string;
  badge?: BadgeDefinition;
  /** Keeps a post that was withdrawn from the outbox apart from the subject's other draft. */
  draftId?: string;
}

/** A copy of a picked photo in the app's own files. */
export interface DraftPhoto extends Omit<PickedPhoto, 'uri'> {
  id: string;
  path: string;
}

export interface PostDraft {
  body: string;
  photo?: DraftPhoto;
}

interface StoredPostDraft extends PostDraft {
  subject: PostSubject;
}

/** Stored by app versions without the outbox: a draft's last request, whose response can have been lost. */
interface PostAttempt {
  postId: string;
  draft: PostDraft;
}

export const getPostDraftKey = ({
  workoutId,
  badge,
  draftId,
}: PostSubject): StoredValueKey<StoredPostDraft> => ({
  scope: 'draft',
  name: `post/${draftId ?? workoutId ?? badge?.type ?? 'text'}`,
});

export const getPostAttemptKey = (subject: PostSubject): StoredValueKey<PostAttempt> => ({
  scope: 'draft',
  name: `attempt/${getPostDraftKey(subject).name}`,
});

const postDraftsApi = localApi.enhanceEndpoints({ addTagTypes: ['postDrafts'] }).injectEndpoints({
  endpoints: (build) => ({
    listPostDrafts: build.query<StoredPostDraft[], void>({
      queryFn: createLocalQuery((sql) => listDrafts<StoredPostDraft>(sql, 'post')),
      providesTags: ['postDrafts'],
    }),
  }),
});

export const { useListPostDraftsQuery } = postDraftsApi;

export const invalidatePostDrafts = () => postDraftsApi.util.invalidateTags(['postDrafts']);

export const savePostDraft =
  (subject: PostSubject, draft: PostDraft): AppThunk =>
  async (dispatch) => {
    await dispatch(saveStoredValue(getPostDraftKey(subject), { ...draft, subject }));
    dispatch(invalidatePostDrafts());
  };

/** Resolves to the draft's photo once that is on disk. */
export const addDraftPhoto =
  (
    subject: PostSubject,
    body: string,
    { uri, ...details }: PickedPhoto,
  ): AppThunk<Promise<DraftPhoto>> =>
  async (dispatch, _getState, { httpClient, services }) => {
    const id = services.createUuid();
    const photo = {
      ...details,
      id,
      path: `${getMemberDirectory(httpClient.credentials.userId)}/drafts/${id}.jpg`,
    };
    await services.files.copyFile(uri, photo.path);
    await dispatch(savePostDraft(subject, { body, photo }));
    return photo;
  };

export const removeDraftPhoto =
  (subject: PostSubject, body: string, photo: DraftPhoto): AppThunk =>
  async (dispatch, _getState, { services }) => {
    await dispatch(savePostDraft(subject, { body }));
    await services.files.deleteFile(photo.path);
  };

export const deletePostDraft =
  (subject: PostSubject, photo: DraftPhoto | undefined): AppThunk =>
  async (dispatch, _getState, { database, services }) => {
    await database.runTransaction(async (sql) => {
      await writeStoredValue(sql, getPostDraftKey(subject), null);
      await writeStoredValue(sql, getPostAttemptKey(subject), null);
    });
    dispatch(invalidateStoredValue(getPostDraftKey(subject)));
    dispatch(invalidatePostDrafts());
    if (photo) {
      await services.files.deleteFile(photo.path);
    }
  };
