import { useAppSelector } from '@/hooks/useStore';
import { createTimerTrack, getFeaturedSession, type Track } from '@/rules/spirit/tracks';
import {
  selectCatalog,
  selectHasFeature,
  selectLocalDate,
  selectTimeOfDay,
} from '@/store/member/selectors';
import { useListDownloadsQuery } from '@/store/spirit/downloads';
import { selectIsOffline } from '@/store/sync/syncSlice';

/** The title that Spirit and Today suggest now. Offline, it is a download or the timer. */
export function useFeaturedTrack(): Track {
  const isOffline = useAppSelector(selectIsOffline);
  const { data: downloads = [] } = useListDownloadsQuery();
  const playableSessions = useAppSelector(selectCatalog).audioSessions.filter(
    ({ id }) => !isOffline || downloads.some(({ audioSessionId }) => audioSessionId === id),
  );
  const session = getFeaturedSession(playableSessions, {
    hasFullLibrary: useAppSelector((state) => selectHasFeature(state, 'fullLibrary')),
    timeOfDay: useAppSelector(selectTimeOfDay),
    localDate: useAppSelector(selectLocalDate),
  });
  return session ?? createTimerTrack(5);
}
