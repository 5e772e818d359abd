import { describeTrack } from '@/components/domain/spirit/trackLabels';
import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AudioSession } from '@/store/api/generated';

import { CoverCard } from '../CoverCard';
import { useDownload } from '../useDownload';

/** Says what a title is about before the member plays or downloads it. */
export function SessionSheet({ session, onClose }: { session: AudioSession; onClose: () => void }) {
  const openPlayer = useOpenPlayer();
  const { isDownloaded, isDownloading, startDownload } = useDownload(session.id);

  function handleBegin() {
    onClose();
    openPlayer(session);
  }

  return (
    <Sheet title={session.title} onClose={onClose}>
      <CoverCard trackId={session.id}>
        <Column gap={4}>
          <Text variant="overline" color="accent">
            {describeTrack(session)}
          </Text>
          <Text color="foregroundMuted">{session.description}</Text>
        </Column>
      </CoverCard>
      <Column gap={8}>
        <Button label="Begin" icon="play" onPress={handleBegin} />
        {isDownloaded ? (
          <Notice icon="checkmark-circle" message="Downloaded in both voices" />
        ) : (
          <Button
            variant="outlined"
            icon="arrow-down-circle-outline"
            label={isDownloading ? 'Downloading' : 'Download'}
            isBusy={isDownloading}
            onPress={startDownload}
          />
        )}
      </Column>
    </Sheet>
  );
}
