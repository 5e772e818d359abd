import { useShowToast } from '@/components/ui/ToastHost';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { describeError, getProblem, isNetworkError } from '@/store/api/problems';
import {
  downloadAudioSession,
  selectIsDownloading,
  useListDownloadsQuery,
} from '@/store/spirit/downloads';

function describeDownloadError(error: unknown): string {
  return isNetworkError(error) || getProblem(error)
    ? describeError(error)
    : 'That didn’t download. Check your connection and storage.';
}

export function useDownload(audioSessionId: string) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { data: downloads = [] } = useListDownloadsQuery();

  function startDownload() {
    dispatch(downloadAudioSession(audioSessionId)).catch((error: unknown) =>
      showToast({
        message: describeDownloadError(error),
        action: { label: 'Retry', onPress: startDownload },
      }),
    );
  }

  return {
    isDownloaded: downloads.some((download) => download.audioSessionId === audioSessionId),
    isDownloading: useAppSelector((state) => selectIsDownloading(state, audioSessionId)),
    startDownload,
  };
}
