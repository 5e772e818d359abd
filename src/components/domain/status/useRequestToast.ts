import { useShowToast } from '@/components/ui/ToastHost';
import { describeError, getRejection } from '@/store/api/problems';

/** Returns a function that sends a request and shows a toast: `successMessage`, or the error with Retry. */
export function useRequestToast() {
  const showToast = useShowToast();
  return function runRequest(sendRequest: () => Promise<unknown>, successMessage?: string): void {
    sendRequest().then(
      () => successMessage && showToast({ message: successMessage }),
      (error: unknown) => {
        const retry = { label: 'Retry', onPress: () => runRequest(sendRequest, successMessage) };
        showToast({
          message: describeError(error),
          action: getRejection(error) ? undefined : retry,
        });
      },
    );
  };
}
