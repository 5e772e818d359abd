import { useEffect } from 'react';

import { NextStepRow } from '@/components/domain/pillars/NextStepRow';
import { WeekRings } from '@/components/domain/pillars/WeekRings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CompletionHeader } from '@/components/ui/CompletionHeader';
import { Screen } from '@/components/ui/Screen';
import { StatRow } from '@/components/ui/StatRow';
import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useServices } from '@/hooks/useServices';
import { useStreaks } from '@/hooks/useStreaks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/rules/format';

const NEXT_STEPS = [
  { pillar: 'physical', title: 'Move', subtitle: 'A workout or today’s challenge' },
  { pillar: 'spirit', title: 'Be still', subtitle: 'A few quiet minutes' },
] as const;

export function MentalCompleteScreen({ navigation, route }: ScreenProps<'MentalComplete'>) {
  const { haptics } = useServices();
  const { today, days } = useCurrentWeek();
  const streak = useStreaks().find(({ pillar }) => pillar === 'mental');
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <CompletionHeader title="Written down" subtitle="Your mental practice is done for today." />
      <StatRow
        stats={[
          { label: 'Written', value: formatCount(route.params.wordCount, 'word') },
          { label: 'Streak', value: formatCount(streak?.current ?? 0, 'day') },
          { label: 'Alignment', value: String(today.score) },
        ]}
      />
      <Card>
        <WeekRings days={days} today={today.localDate} />
      </Card>
      <NextStepRow label="Next" steps={NEXT_STEPS} />
    </Screen>
  );
}
