import { useNavigation } from '@react-navigation/native';

import { TabHeader } from '@/components/domain/layout/TabHeader';
import { formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useListDownloadsQuery } from '@/store/spirit/downloads';
import { useSummarizePracticesQuery } from '@/store/spirit/practices';
import { requestSync } from '@/store/sync/synchronize';

import { FeaturedCard } from './Library/FeaturedCard';
import { Library } from './Library/Library';

export function SpiritScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const weekSec = useSummarizePracticesQuery(useAppSelector(selectLocalDate)).data?.weekSec;
  const downloadCount = useListDownloadsQuery().data?.length;

  return (
    <Screen header={<TabHeader />} onRefresh={() => dispatch(requestSync())}>
      <ScreenTitle
        title="Spirit"
        action={
          <Button
            label="Timer"
            icon="timer-outline"
            variant="outlined"
            color="accent"
            isCompact
            onPress={() => navigation.navigate('Timer')}
          />
        }
      />
      <Entrance>
        <FeaturedCard />
      </Entrance>
      <Entrance index={1}>
        <Library />
      </Entrance>
      <RowGroup label="Your practice">
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title="History"
          subtitle={
            weekSec ? `${formatPlayedTime(weekSec)} this week` : 'Your sessions and minutes'
          }
          onPress={() => navigation.navigate('PracticeHistory')}
        />
        <ListRow
          leading={<IconTile icon="arrow-down-circle-outline" />}
          title="Downloads"
          subtitle={
            downloadCount ? formatCount(downloadCount, 'session') : 'Listen without a connection'
          }
          onPress={() => navigation.navigate('Downloads')}
        />
      </RowGroup>
    </Screen>
  );
}
