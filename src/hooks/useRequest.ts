import { useState } from 'react';

import { describeError } from '@/store/api/problems';
import type { AppThunk } from '@/store/store';

import { useAppDispatch } from './useStore';

export type RequestState = ReturnType<typeof useRequest>;

/** Runs a thunk that needs the server or a system prompt, and keeps the reason when it fails. */
export function useRequest() {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function runThunk<Result>(thunk: AppThunk<Promise<Result>>, onDone?: (result: Result) => void) {
    setIsPending(true);
    setErrorMessage(undefined);
    void dispatch(thunk)
      .then(onDone, (error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => setIsPending(false));
  }

  return { runThunk, isPending, errorMessage };
}
