import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useWeeklyCheckIn } from '@/hooks/useWeeklyCheckIn';
import { wasMemberOn } from '@/rules/checkIn';
import { WEEKLY_DRAFT_KEY } from '@/store/days/checkIns';
import { selectUser } from '@/store/member/selectors';

/** Shows from the member's first Sunday while the week's check-in is open or has a draft. */
export function WeeklyCheckInCard() {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const draft = useStoredValue(WEEKLY_DRAFT_KEY);
  const { sunday, query } = useWeeklyCheckIn();
  const isOpen = query.currentData === null && wasMemberOn(user, sunday);
  if (!isOpen && !draft) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title="Weekly check-in"
        subtitle={draft ? 'Continue your draft' : 'Look back, then set an intention'}
        onPress={() => navigation.navigate('WeeklyCheckIn')}
      />
    </RowGroup>
  );
}
