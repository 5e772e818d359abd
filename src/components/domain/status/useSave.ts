import { useCallback, useState } from 'react';

import { useShowToast } from '@/components/ui/ToastHost';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/store/store';

/** Runs a local write from a screen. When it fails, a toast says so and `onSaved` is not called. */
export function useSave() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);

  const runSave = useCallback(
    <Result>(write: AppThunk<Promise<Result>>, onSaved?: (result: Result) => void): void => {
      setIsSaving(true);
      void dispatch(write)
        .finally(() => setIsSaving(false))
        .then(onSaved, (error: unknown) => {
          console.error('local write failed', error);
          showToast({ message: 'That wasn’t saved. Check your phone’s storage and try again.' });
        });
    },
    [dispatch, showToast],
  );

  return { runSave, isSaving };
}
