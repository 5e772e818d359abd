import { useState } from 'react';

import { BodyMetricsChart } from '@/components/domain/charts/BodyMetricsChart';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { RemoteRecordScreen } from '@/components/domain/layout/RemoteRecordScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { EXPERIENCE_CHOICES } from '@/components/domain/profile/choices';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EdgeScroller } from '@/components/ui/EdgeScroller';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column } from '@/components/ui/Layout';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenProps } from '@/navigation/routes';
import type { BodyMetric, CoachedMemberDetail } from '@/store/api/generated';
import {
  REFETCH_ON_MOUNT,
  useGetCoachedMemberQuery,
  useListCoachedWorkoutPagesInfiniteQuery,
} from '@/store/coaching/dashboardApi';

import { MemberSignals } from '../MemberSignals';
import { AssignRoutineSheet } from './AssignRoutineSheet';
import { CoachedWorkoutRow } from './CoachedWorkoutRow';
import { OverviewSection } from './OverviewSection';
import { RecordsSection } from './RecordsSection';
import { RecoverySection } from './RecoverySection';
import { useMemberTrainingContext } from './useMemberTrainingContext';

const MISSING = {
  title: 'No longer your member',
  message: 'They have another coach now, or have left Elite.',
};
const SECTION_LABELS = {
  overview: 'Overview',
  recovery: 'Recovery',
  workouts: 'Workouts',
  records: 'Records',
  body: 'Body',
};

export function CoachedMemberScreen({ route }: ScreenProps<'CoachedMember'>) {
  const query = useGetCoachedMemberQuery({ id: route.params.memberId }, REFETCH_ON_MOUNT);
  return (
    <RemoteRecordScreen query={query} missing={MISSING}>
      {(detail) => <MemberSections detail={detail} onRefresh={query.refetch} />}
    </RemoteRecordScreen>
  );
}

interface MemberSectionsProps {
  detail: CoachedMemberDetail;
  onRefresh: () => Promise<unknown>;
}

function MemberSections({ detail, onRefresh }: MemberSectionsProps) {
  const { member, experience, weightUnit } = detail;
  const context = useMemberTrainingContext(detail.customExercises);
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('overview');
  const [isAssigning, setIsAssigning] = useState(false);
  const hasWorkoutList = section === 'workouts';
  const workoutsQuery = useListCoachedWorkoutPagesInfiniteQuery(member.id, {
    ...REFETCH_ON_MOUNT,
    skip: !hasWorkoutList,
  });
  const workouts = workoutsQuery.currentData?.pages.flatMap(({ items }) => items);

  return (
    <RowListScreen
      header={
        <OnlineTopBar
          actions={
            <Button
              label="Assign routine"
              icon="bookmark-outline"
              variant="outlined"
              isCompact
              onPress={() => setIsAssigning(true)}
            />
          }
        />
      }
      data={(hasWorkoutList && workouts) || []}
      renderRow={(workout) => <CoachedWorkoutRow member={member} workout={workout} />}
      {...(hasWorkoutList ? createPagingProps(workoutsQuery) : { onRefresh })}
    >
      <Column gap={4}>
        <ScreenTitle
          overline={`${EXPERIENCE_CHOICES[experience].label} · Lifts in ${weightUnit}`}
          title={member.displayName}
        />
        <MemberSignals member={member} />
      </Column>
      <EdgeScroller>
        <SingleChoiceChips
          label="Section"
          options={SECTION_LABELS}
          value={section}
          onChange={setSection}
        />
      </EdgeScroller>
      {section === 'overview' && <OverviewSection detail={detail} />}
      {section === 'recovery' && <RecoverySection detail={detail} />}
      {section === 'records' && <RecordsSection detail={detail} context={context} />}
      {section === 'body' && <BodySection metrics={detail.bodyMetrics} />}
      {hasWorkoutList && <QueryStatus query={workoutsQuery} hasContent={workouts !== undefined} />}
      {hasWorkoutList && workouts?.length === 0 && (
        <EmptyView
          title="No workouts yet"
          message="Each workout they finish appears here, set by set."
        />
      )}
      {isAssigning && <AssignRoutineSheet detail={detail} onClose={() => setIsAssigning(false)} />}
    </RowListScreen>
  );
}

function BodySection({ metrics }: { metrics: BodyMetric[] }) {
  return metrics.length > 0 ? (
    <BodyMetricsChart metrics={metrics} />
  ) : (
    <EmptyView title="No measurements" message="They have logged none in the past year." />
  );
}
