import { useState } from 'react';

import { TIER_LABELS } from '@/components/domain/membership/tiers';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { CoverTile } from '@/components/domain/spirit/CoverTile';
import { AUDIO_KIND_LABELS } from '@/components/domain/spirit/trackLabels';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EdgeScroller } from '@/components/ui/EdgeScroller';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { formatMinutes } from '@/rules/format';
import type { AudioKind, AudioSession } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';

import { useDownload } from '../useDownload';
import { SessionSheet } from './SessionSheet';

/** The titles of one kind, with those that the member can play first. */
export function Library() {
  const { audioSessions } = useAppSelector(selectCatalog);
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('fullLibrary');
  const [kind, setKind] = useState<AudioKind>('meditation');
  const [selectedSession, setSelectedSession] = useState<AudioSession | null>(null);
  const isLocked = (session: AudioSession) => !session.isFree && !hasFeature;
  const sessions = audioSessions
    .filter((session) => session.kind === kind)
    .sort((first, second) => Number(isLocked(first)) - Number(isLocked(second)));

  return (
    <Column gap={10}>
      <EdgeScroller>
        <SingleChoiceChips
          label="Kind"
          options={AUDIO_KIND_LABELS}
          value={kind}
          onChange={setKind}
        />
      </EdgeScroller>
      <RowGroup>
        {sessions.map((session) => {
          const selectSession = () => setSelectedSession(session);
          return (
            <SessionRow
              key={session.id}
              session={session}
              isLocked={isLocked(session)}
              onPress={session.isFree ? selectSession : () => runWithFeature(selectSession)}
            />
          );
        })}
      </RowGroup>
      {upgradeSheet}
      {selectedSession && (
        <SessionSheet session={selectedSession} onClose={() => setSelectedSession(null)} />
      )}
    </Column>
  );
}

interface SessionRowProps {
  session: AudioSession;
  isLocked: boolean;
  onPress: () => void;
}

function SessionRow({ session, isLocked, onPress }: SessionRowProps) {
  const { isDownloaded } = useDownload(session.id);
  const availability = isLocked ? TIER_LABELS.aligned : isDownloaded && 'Downloaded';
  return (
    <ListRow
      leading={<CoverTile trackId={session.id} />}
      title={session.title}
      subtitle={[formatMinutes(session.minutes), availability].filter(Boolean).join(' · ')}
      trailing={
        <Icon
          name={isLocked ? 'lock-closed' : 'chevron-forward'}
          size={18}
          color="foregroundSubtle"
        />
      }
      onPress={onPress}
    />
  );
}
