import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import type { PickedDocument } from '@/services/documentPicker';
import type { ImportResult } from '@/store/api/generated';
import { previewImport, type ImportOptions } from '@/store/imports/imports';

interface PreviewResponse {
  options: ImportOptions;
  preview?: ImportResult;
  error?: unknown;
}

/** Uploads `file` for a preview, and again whenever `changeOptions` is called. */
export function useImportPreview(file: PickedDocument) {
  const dispatch = useAppDispatch();
  const [options, setOptions] = useState<ImportOptions>({});
  const [fraction, setFraction] = useState(0);
  const [response, setResponse] = useState<PreviewResponse>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void dispatch(previewImport({ file, options, signal, onProgress: setFraction }))
      .then(
        (preview) => ({ preview }),
        (error: unknown) => ({ error }),
      )
      .then((outcome) => {
        if (!signal.aborted) {
          setResponse({ ...outcome, options });
        }
      });
    return () => controller.abort();
  }, [dispatch, file, options]);

  const isFetching = response?.options !== options;
  return {
    /** The previous preview stays while the next one is fetched. */
    preview: response?.preview,
    error: isFetching ? undefined : response.error,
    isFetching,
    fraction,
    options,
    changeOptions: (changes: ImportOptions = {}) => setOptions({ ...options, ...changes }),
  };
}
