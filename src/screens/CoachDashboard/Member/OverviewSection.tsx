import { useNavigation } from '@react-navigation/native';

import { GOAL_CHOICES } from '@/components/domain/profile/choices';
import { describeEquipment } from '@/components/domain/training/descriptions';
import { BODY_PART_LABELS } from '@/components/domain/training/trainingLabels';
import { FormVideoRow } from '@/components/domain/video/FormVideoRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/rules/format';
import type { CoachedMemberDetail, FormVideoStatus } from '@/store/api/generated';

import { PillarsCard } from './PillarsCard';

export function OverviewSection({ detail }: { detail: CoachedMemberDetail }) {
  const navigation = useNavigation();
  const { injuries, goals, equipment, formVideos, assignedRoutines } = detail;
  const { escalationId, escalationReason } = detail.member;
  const renderVideos = (status: FormVideoStatus) =>
    formVideos
      .filter((video) => video.status === status)
      .map((video) => (
        <FormVideoRow
          key={video.id}
          video={video}
          onPress={() => navigation.navigate('VideoReview', { videoId: video.id }, { pop: true })}
        />
      ));
  const pendingRows = renderVideos('pending');
  const reviewedRows = renderVideos('reviewed');

  return (
    <>
      {(escalationId || pendingRows.length > 0) && (
        <RowGroup label="Waiting for you">
          {escalationId && (
            <ListRow
              leading={
                <IconTile
                  icon="chatbubble"
                  color={escalationReason === 'safety' ? 'danger' : 'mental'}
                />
              }
              title="Open escalation"
              subtitle="Read and reply"
              onPress={() => navigation.navigate('Escalation', { escalationId }, { pop: true })}
            />
          )}
          {pendingRows}
        </RowGroup>
      )}
      <PillarsCard detail={detail} />
      <RowGroup label="Profile">
        <ListRow
          leading={<IconTile icon="bandage-outline" color="physical" />}
          title="Injuries"
          subtitle={injuries.map((part) => BODY_PART_LABELS[part]).join(', ') || 'None recorded'}
        />
        <ListRow
          leading={<IconTile icon="flag-outline" />}
          title="Goals"
          subtitle={goals.map((goal) => GOAL_CHOICES[goal].label).join(', ') || 'None chosen'}
        />
        <ListRow
          leading={<IconTile icon="barbell-outline" />}
          title="Equipment"
          subtitle={describeEquipment(equipment)}
        />
      </RowGroup>
      {assignedRoutines.length > 0 && (
        <RowGroup label="Assigned routines">
          {assignedRoutines.map(({ id, name, prescriptions }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="bookmark" color="physical" />}
              title={name}
              subtitle={formatCount(prescriptions.length, 'exercise')}
            />
          ))}
        </RowGroup>
      )}
      {reviewedRows.length > 0 && <RowGroup label="Reviewed videos">{reviewedRows}</RowGroup>}
    </>
  );
}
