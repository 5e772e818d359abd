import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { Entrance } from '@/components/ui/Entrance';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import { selectCatalog } from '@/store/member/selectors';
import { useListDownloadsQuery } from '@/store/spirit/downloads';

import { BrowseLibraryButton } from '../BrowseLibraryButton';
import { DownloadRow, type Download } from './DownloadRow';
import { DownloadsSummary } from './DownloadsSummary';
import { SuggestedDownloads } from './SuggestedDownloads';

export function DownloadsScreen() {
  const { audioSessions } = useAppSelector(selectCatalog);
  const query = useListDownloadsQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const downloads: Download[] = query.data.map((download) => ({
    ...download,
    session: audioSessions.find(({ id }) => id === download.audioSessionId),
  }));

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle overline="Spirit" title="Downloads" />
      {downloads.length === 0 ? (
        <EmptyView
          title="Nothing downloaded"
          message="Keep a session on your phone for flights and quiet places."
          action={<BrowseLibraryButton />}
        />
      ) : (
        <>
          <Entrance>
            <DownloadsSummary downloads={downloads} />
          </Entrance>
          <Entrance index={1}>
            <RowGroup label="On this phone">
              {downloads.map((download) => (
                <DownloadRow key={download.audioSessionId} {...download} />
              ))}
            </RowGroup>
          </Entrance>
        </>
      )}
      <SuggestedDownloads downloadedIds={downloads.map(({ audioSessionId }) => audioSessionId)} />
      <Text variant="caption" isCentered>
        Downloads play offline in both voices. Signing out removes them.
      </Text>
    </Screen>
  );
}
