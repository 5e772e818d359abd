import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate, formatTime } from '@/rules/format';
import { TIMER_TITLE } from '@/rules/spirit/tracks';
import type { SpiritPractice } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';

import { CoverTile } from './CoverTile';
import { formatPlayedTime } from './trackLabels';

export function PracticeRow({ practice }: { practice: SpiritPractice }) {
  const { id, audioSessionId, localDate, startedAt, timeZone, playedSec } = practice;
  const session = useAppSelector(selectCatalog).audioSessions.find(
    (candidate) => candidate.id === audioSessionId,
  );
  return (
    <ListRow
      leading={<CoverTile trackId={audioSessionId} size={44} />}
      title={audioSessionId ? (session?.title ?? 'Guided session') : TIMER_TITLE}
      subtitle={`${formatDate(localDate, 'medium')} · ${formatTime(startedAt, timeZone)}`}
      trailing={
        <Text variant="label" color="accent">
          {formatPlayedTime(playedSec)}
        </Text>
      }
    >
      <SyncMarker collection="spiritPractices" recordId={id} />
      <RejectionNotice collection="spiritPractices" recordId={id} />
    </ListRow>
  );
}
