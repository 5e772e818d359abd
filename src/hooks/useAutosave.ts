import { useEffect, useState } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

import type { AppThunk } from '@/store/store';

import { useAppDispatch } from './useStore';

export type AutosaveStatus = 'idle' | 'saved' | 'failed';

interface AutosaveOptions<Values extends FieldValues> {
  subscribe: UseFormSubscribe<Values>;
  saveDraft: (values: Values) => AppThunk;
  /** False once the form is being saved, so that a late keystroke cannot bring the draft back. */
  isEnabled: boolean;
}

/** Stores a form's values on every change. There is no debounce, so termination loses nothing. */
export function useAutosave<Values extends FieldValues>({
  subscribe,
  saveDraft,
  isEnabled,
}: AutosaveOptions<Values>): AutosaveStatus {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<AutosaveStatus>('idle');
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (isEnabled && type === 'change') {
            dispatch(saveDraft({ ...values })).then(
              () => setStatus('saved'),
              () => setStatus('failed'),
            );
          }
        },
      }),
    [dispatch, subscribe, saveDraft, isEnabled],
  );
  // A form that is being saved no longer depends on its draft.
  return status === 'failed' && !isEnabled ? 'idle' : status;
}
