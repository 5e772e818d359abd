import { StyleSheet, View } from 'react-native';

import { describeTrack } from '@/components/domain/spirit/trackLabels';
import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { TimeOfDay } from '@/store/api/generated';
import { selectTimeOfDay } from '@/store/member/selectors';
import { useTheme } from '@/theme/ThemeScope';

import { CoverCard } from '../CoverCard';
import { useFeaturedTrack } from '../useFeaturedTrack';

const OVERLINES: Record<TimeOfDay, string> = {
  morning: 'For this morning',
  afternoon: 'For this afternoon',
  evening: 'For tonight',
};

export function FeaturedCard() {
  const { colors } = useTheme();
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const track = useFeaturedTrack();
  const openPlayer = useOpenPlayer();
  return (
    <CoverCard trackId={track.id} onPress={() => openPlayer(track)}>
      <Row>
        <Column isFlexible>
          <Text variant="overline" color="accent">
            {OVERLINES[timeOfDay]}
          </Text>
          <Text variant="cardTitle">{track.title}</Text>
          <Text variant="caption">{describeTrack(track)}</Text>
        </Column>
        <View style={[styles.disc, { backgroundColor: colors.accent }]}>
          <Icon name="play" size={20} color="onAccent" />
        </View>
      </Row>
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  disc: { width: 44, height: 44, borderRadius: 22, paddingLeft: 14, justifyContent: 'center' },
});
