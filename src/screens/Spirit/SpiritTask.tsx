import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/pillars/PillarTaskRow';
import { describeTrack, formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import { useAppSelector } from '@/hooks/useStore';
import { selectLocalDate } from '@/store/member/selectors';
import { useSummarizePracticesQuery } from '@/store/spirit/practices';

import { useFeaturedTrack } from './useFeaturedTrack';

export function SpiritTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const track = useFeaturedTrack();
  const today = useAppSelector(selectLocalDate);
  const week = useSummarizePracticesQuery(today).data?.week;
  const playedSec = week?.find((day) => day.localDate === today)?.playedSec;
  const content = props.isDone
    ? {
        title: 'Stillness',
        subtitle: playedSec ? `${formatPlayedTime(playedSec)} today` : 'Done today',
        onPress: () => navigation.navigate('Tabs', { screen: 'Spirit' }),
      }
    : { title: track.title, subtitle: describeTrack(track), onPress: () => openPlayer(track) };
  return <PillarTaskRow {...props} {...content} pillar="spirit" actionLabel="Begin" />;
}
