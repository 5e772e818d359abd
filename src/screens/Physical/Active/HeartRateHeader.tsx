import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeartRateRing } from '@/components/domain/wearables/HeartRateRing';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import { selectLiveBpm } from '@/store/wearables/heartRateSlice';

/** Puts the ring beside a title while a sensor reports. A reading renders nothing outside it. */
export function HeartRateHeader({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const bpm = useAppSelector(selectLiveBpm);
  return (
    <Row gap={8}>
      <Column isFlexible>{children}</Column>
      {bpm !== null && (
        <Touchable
          accessibilityHint="Opens your zones"
          onPress={() => navigation.navigate('HeartRate')}
        >
          <HeartRateRing bpm={bpm} />
        </Touchable>
      )}
    </Row>
  );
}
