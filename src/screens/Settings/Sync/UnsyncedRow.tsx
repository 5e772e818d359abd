import { CommonActions, useNavigation } from '@react-navigation/native';

import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { CollectionName } from '@/database/records';
import type { UnsyncedRecord } from '@/database/sync/unsyncedRecords';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useGetLocalRecordQuery } from '@/store/sync/localRecord';
import type { ColorName } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/metrics';

import { findEditorRoute } from './editorRoutes';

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
  const navigation = useNavigation();
  const today = useAppSelector(selectLocalDate);
  const { currentData: record } = useGetLocalRecordQuery(key);
  const route = record ? findEditorRoute(key.collection, record, today) : undefined;
  const { label, icon, color } = COLLECTIONS[key.collection];
  const details = [
    record && 'name' in record && record.name,
    record && 'localDate' in record && formatDate(record.localDate, 'short'),
    rejection ? 'Not accepted' : 'Waiting to sync',
  ];
  return (
    <Column style={rejection && { paddingBottom: CARD_PADDING }}>
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title={record === null ? `${label} deleted` : label}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <RejectionNotice
        {...key}
        onEdit={
          route && (() => navigation.dispatch(CommonActions.navigate(route.name, route.params)))
        }
      />
    </Column>
  );
}
