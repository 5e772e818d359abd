import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';

import { describeModes, getWorkoutTitle } from '@/components/domain/training/descriptions';
import { MODE_ICONS } from '@/components/domain/training/modeIcons';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate, formatMinutes } from '@/rules/format';
import type { CoachedMember, WorkoutSummary } from '@/store/api/generated';

interface CoachedWorkoutRowProps {
  member: CoachedMember;
  workout: WorkoutSummary;
}

export function CoachedWorkoutRow({ member, workout }: CoachedWorkoutRowProps) {
  const navigation = useNavigation();
  const { id, localDate, startedAt, endedAt, source, modes } = workout;
  const icon = source === 'watch' ? 'watch-outline' : MODE_ICONS[modes[0] ?? 'strength'];
  const durationMin = endedAt
    ? differenceInMinutes(endedAt, startedAt, { roundingMethod: 'round' })
    : 0;
  return (
    <ListRow
      leading={<IconTile icon={icon} color="physical" />}
      title={getWorkoutTitle(workout)}
      subtitle={[formatDate(localDate, 'medium'), describeModes(modes)].filter(Boolean).join(' · ')}
      trailing={
        durationMin > 0 ? (
          <Text variant="captionStrong" color="physical" isTabular>
            {formatMinutes(durationMin)}
          </Text>
        ) : undefined
      }
      onPress={() => navigation.navigate('CoachedWorkout', { member, workoutId: id })}
    />
  );
}
