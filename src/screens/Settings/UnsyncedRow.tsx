import { RejectionNotice } from '@/components/domain/RejectionNotice';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { CollectionName } from '@/database/records';
import type { UnsyncedRecord } from '@/database/sync/unsyncedRecords';
import { formatDate } from '@/rules/format';
import { useGetRecordSummaryQuery } from '@/store/sync/recordSummary';
import { CARD_PADDING } from '@/theme/metrics';
import type { ColorName } from '@/theme/colors';

const COLLECTIONS: Record<CollectionName, { label: string; icon: IconName; color?: ColorName }> = {
  users: { label: 'Profile', icon: 'person-outline' },
  pillarDays: { label: 'Daily progress', icon: 'sunny-outline' },
  checkIns: { label: 'Check-in', icon: 'happy-outline' },
  workouts: { label: 'Workout', icon: 'barbell-outline', color: 'physical' },
  routines: { label: 'Routine', icon: 'repeat-outline', color: 'physical' },
  customExercises: { label: 'Exercise', icon: 'body-outline', color: 'physical' },
  challengeCompletions: { label: 'Daily challenge', icon: 'flash-outline', color: 'physical' },
  bodyMetrics: { label: 'Body measurement', icon: 'scale-outline', color: 'physical' },
  recoveryDays: { label: 'Recovery', icon: 'pulse-outline' },
  journalEntries: { label: 'Journal entry', icon: 'book-outline', color: 'mental' },
  spiritPractices: { label: 'Spirit session', icon: 'leaf-outline', color: 'spirit' },
};

export function UnsyncedRow({ rejection, ...key }: UnsyncedRecord) {
  const { currentData: summary } = useGetRecordSummaryQuery(key);
  const { label, icon, color } = COLLECTIONS[key.collection];
  const details = [
    summary?.name,
    summary?.localDate && formatDate(summary.localDate, 'short'),
    rejection ? 'Not accepted' : 'Waiting to sync',
  ];
  return (
    <Column style={rejection && { paddingBottom: CARD_PADDING }}>
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title={summary?.isDeleted ? `${label} deleted` : label}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <RejectionNotice {...key} />
    </Column>
  );
}
