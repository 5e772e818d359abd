import type { PickedDocument } from '@/services/documentPicker';

import { generatedApi, type DateOrder, type ImportResult, type WeightUnit } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { uploadFile } from '../media/uploadFile';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/synchronize';

const MAX_FILE_BYTES = 50 * 2 ** 20;

/** The member's answers for what the file leaves open. */
export interface ImportOptions {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
}

interface ImportRequest {
  file: PickedDocument;
  options: ImportOptions;
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

const importsApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['imports'],
  endpoints: { listImports: { providesTags: ['imports'] } },
});

export const { useListImportsQuery } = importsApi;

const uploadImport =
  ({ options, ...request }: ImportRequest, dryRun: boolean): AppThunk<Promise<ImportResult>> =>
  async (dispatch, _getState, { services }) => {
    const query = new URLSearchParams({ ...options, dryRun: String(dryRun) });
    const idempotencyKey = services.createUuid();
    return dispatch(
      uploadFile<ImportResult>(`/imports?${query}`, {}, { ...request, idempotencyKey }),
    );
  };

export const isFileTooLarge = (file: PickedDocument) => file.sizeBytes > MAX_FILE_BYTES;

/** Resolves to what an import would add. It stores nothing. */
export const previewImport = (request: ImportRequest) => uploadImport(request, true);

export const importWorkouts =
  (request: ImportRequest): AppThunk<Promise<ImportResult>> =>
  async (dispatch) => {
    const result = await dispatch(uploadImport(request, false));
    await dispatch(refreshHistory());
    return result;
  };

export const undoImport =
  (importId: string): AppThunk =>
  async (dispatch) => {
    await dispatch(sendRequest({ method: 'DELETE', url: `/imports/${importId}` }));
    await dispatch(refreshHistory());
  };

const refreshHistory = (): AppThunk => async (dispatch) => {
  await dispatch(requestSync());
  dispatch(importsApi.util.invalidateTags(['imports']));
};
