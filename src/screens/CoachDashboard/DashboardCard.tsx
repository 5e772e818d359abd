import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { describeEscalation, summarizeRoster } from '@/rules/coaching/roster';
import { useGetCoachDashboardQuery } from '@/store/coaching/dashboardApi';
import { selectUser } from '@/store/member/selectors';

import { NeedLabel } from './NeedLabel';

/** Today's link to the dashboard. It renders nothing for a member who is not a coach. */
export function DashboardCard() {
  const navigation = useNavigation();
  const isCoach = useAppSelector(selectUser).role === 'coach';
  const members = useGetCoachDashboardQuery(undefined, { skip: !isCoach }).data?.members;
  const hasSafetyAlert = members?.some(({ escalationReason }) => escalationReason === 'safety');

  return (
    isCoach && (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="clipboard" color={hasSafetyAlert ? 'danger' : 'accent'} />}
          title="Coach dashboard"
          subtitle={members ? summarizeRoster(members) : 'Your members and queues'}
          onPress={() => navigation.navigate('CoachDashboard')}
        >
          {hasSafetyAlert && <NeedLabel {...describeEscalation('safety')} />}
        </ListRow>
      </RowGroup>
    )
  );
}
