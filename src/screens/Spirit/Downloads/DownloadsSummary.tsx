import { getCoverScene } from '@/components/domain/spirit/covers';
import { Icon } from '@/components/ui/Icon';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { formatCount, formatMinutes } from '@/rules/format';

import type { Download } from './DownloadRow';
import { formatMegabytes } from './formatMegabytes';

/** The listening time and the storage of all downloads, under the latest one's cover. */
export function DownloadsSummary({ downloads }: { downloads: Download[] }) {
  const totalMinutes = downloads.reduce((sum, { session }) => sum + (session?.minutes ?? 0), 0);
  const totalBytes = downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <LandscapeCard
      scene={getCoverScene(downloads.at(-1)?.audioSessionId)}
      aspectRatio={useIsShortWindow() ? 3.6 : 2.4}
      emblem={<Icon name="airplane" size={26} color="accent" />}
    >
      <Text variant="cardTitle">{formatMinutes(totalMinutes)} ready offline</Text>
      <Text variant="caption">
        {formatCount(downloads.length, 'session')} · {formatMegabytes(totalBytes)}
      </Text>
    </LandscapeCard>
  );
}
