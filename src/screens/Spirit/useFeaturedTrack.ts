import { useAppSelector } from '@/hooks/useStore';
import { createTimerTrack, getFeaturedSession, type Track } from '@/rules/spirit/tracks';
import {
  selectCatalog,
  selectHasFeature,
  selectLocalDate,
  selectTimeOfDay,
} from '@/store/member/selectors';

/** The title that Spirit and Today suggest now. */
export function useFeaturedTrack(): Track {
  const session = getFeaturedSession(useAppSelector(selectCatalog).audioSessions, {
    hasFullLibrary: useAppSelector((state) => selectHasFeature(state, 'fullLibrary')),
    timeOfDay: useAppSelector(selectTimeOfDay),
    localDate: useAppSelector(selectLocalDate),
  });
  return session ?? createTimerTrack(5);
}
