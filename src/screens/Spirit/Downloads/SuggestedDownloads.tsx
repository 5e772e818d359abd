import { ActivityIndicator } from 'react-native';

import { CoverTile } from '@/components/domain/spirit/CoverTile';
import { describeTrack } from '@/components/domain/spirit/trackLabels';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import type { AudioSession } from '@/store/api/generated';
import { selectCatalog, selectHasFeature } from '@/store/member/selectors';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { useTheme } from '@/theme/ThemeScope';

import { useDownload } from '../useDownload';

const AUDIO_KINDS = ['meditation', 'breathwork', 'reflection'] as const;

/** One title of each kind that the member can play and has not downloaded. */
export function SuggestedDownloads({ downloadedIds }: { downloadedIds: string[] }) {
  const isOffline = useAppSelector(selectIsOffline);
  const hasFullLibrary = useAppSelector((state) => selectHasFeature(state, 'fullLibrary'));
  const candidates = useAppSelector(selectCatalog).audioSessions.filter(
    ({ id, isFree }) => (isFree || hasFullLibrary) && !downloadedIds.includes(id),
  );
  const sessions = AUDIO_KINDS.flatMap(
    (kind) => candidates.find((session) => session.kind === kind) ?? [],
  );
  if (isOffline || sessions.length === 0) {
    return null;
  }
  return (
    <RowGroup label="Take with you">
      {sessions.map((session) => (
        <SuggestionRow key={session.id} session={session} />
      ))}
    </RowGroup>
  );
}

function SuggestionRow({ session }: { session: AudioSession }) {
  const { colors } = useTheme();
  const { isDownloading, startDownload } = useDownload(session.id);
  return (
    <ListRow
      leading={<CoverTile trackId={session.id} />}
      title={session.title}
      subtitle={describeTrack(session)}
      trailing={
        isDownloading ? (
          <ActivityIndicator aria-label={`Downloading ${session.title}`} color={colors.accent} />
        ) : (
          <IconButton
            icon="arrow-down-circle-outline"
            label={`Download ${session.title}`}
            color="accent"
            onPress={startDownload}
            style={{ marginRight: -10 }}
          />
        )
      }
    />
  );
}
