import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AlignmentRing } from '@/components/domain/pillars/AlignmentRing';
import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useServices } from '@/hooks/useServices';
import { useStreaks } from '@/hooks/useStreaks';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeScope } from '@/theme/ThemeScope';

import { Confetti } from './Confetti';

export function CelebrationScreen({ navigation, route }: ScreenProps<'Celebration'>) {
  const { haptics } = useServices();
  const streaks = useStreaks();
  const isShort = useIsShortWindow();
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <ThemeScope scheme="dark">
      <Screen
        footer={
          <Button label="Continue" onPress={() => navigation.popTo('Tabs', { screen: 'Today' })} />
        }
      >
        <Confetti />
        <Column isFlexible gap={isShort ? 16 : 28} style={styles.content}>
          <AlignmentRing size={isShort ? 156 : 200} score={route.params.score} />
          <Entrance index={4} style={styles.headline}>
            <Text variant="display" role="heading" isCentered>
              All three
            </Text>
            <Text variant="quote" isCentered>
              You trained, you wrote, you sat still.
            </Text>
          </Entrance>
          <Entrance index={6} style={styles.streaks}>
            {streaks.map(({ pillar, current }) => (
              <Card key={pillar} style={styles.streak}>
                <Icon name={PILLAR_ICONS[pillar]} color={pillar} />
                <Text variant="cardTitle" aria-label={`${PILLAR_LABELS[pillar]}: ${current}`}>
                  {current}
                </Text>
                <Text variant="caption" isCentered>
                  day streak
                </Text>
              </Card>
            ))}
          </Entrance>
        </Column>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  headline: { gap: 4 },
  streaks: { flexDirection: 'row', alignSelf: 'stretch', gap: 12 },
  streak: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
});
