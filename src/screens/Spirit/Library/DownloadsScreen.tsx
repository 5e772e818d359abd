import { useState } from 'react';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { CoverTile } from '@/components/domain/spirit/CoverTile';
import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import { useSave } from '@/components/domain/status/useSave';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import type { DownloadSummary } from '@/database/spirit/audioDownloads';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatMinutes } from '@/rules/format';
import { selectCatalog } from '@/store/member/selectors';
import { removeDownload, useListDownloadsQuery } from '@/store/spirit/downloads';

import { BrowseLibraryButton } from '../BrowseLibraryButton';

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}

export function DownloadsScreen() {
  const query = useListDownloadsQuery();
  const downloads = query.data;
  if (!downloads) {
    return <PendingScreen query={query} />;
  }
  const totalBytes = downloads.reduce((sum, download) => sum + download.sizeBytes, 0);
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle
        title="Downloads"
        description="Downloads play offline in both voices. Signing out removes them."
      />
      {downloads.length === 0 ? (
        <EmptyView
          title="Nothing downloaded"
          message="Keep a session on your phone for flights and quiet places."
          action={<BrowseLibraryButton />}
        />
      ) : (
        <RowGroup
          label={`${formatCount(downloads.length, 'session')} · ${formatMegabytes(totalBytes)}`}
        >
          {downloads.map((download) => (
            <DownloadRow key={download.audioSessionId} {...download} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

function DownloadRow({ audioSessionId, sizeBytes }: DownloadSummary) {
  const { runSave } = useSave();
  const openPlayer = useOpenPlayer();
  const { runWithFeature, upgradeSheet } = useFeatureGate('fullLibrary');
  const [isConfirming, setIsConfirming] = useState(false);
  const session = useAppSelector(selectCatalog).audioSessions.find(
    ({ id }) => id === audioSessionId,
  );
  const title = session?.title ?? 'No longer in the library';
  const size = formatMegabytes(sizeBytes);

  return (
    <Row gap={0}>
      <Column isFlexible>
        <ListRow
          leading={<CoverTile trackId={audioSessionId} />}
          title={title}
          subtitle={session ? `${formatMinutes(session.minutes)} · ${size}` : size}
          trailing={null}
          onPress={
            session &&
            (() =>
              session.isFree ? openPlayer(session) : runWithFeature(() => openPlayer(session)))
          }
        />
      </Column>
      <IconButton
        icon="trash-outline"
        label={`Remove ${title}`}
        color="foregroundSubtle"
        onPress={() => setIsConfirming(true)}
      />
      {upgradeSheet}
      {isConfirming && (
        <ConfirmationSheet
          title="Remove this download?"
          message={`This frees ${size}. Your history stays.`}
          confirmLabel="Remove download"
          onConfirm={() => runSave(removeDownload(audioSessionId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
