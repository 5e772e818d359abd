import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeartRateRing } from '@/components/domain/wearables/HeartRateRing';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface SensorCardProps {
  title: string;
  message: string;
  bpm?: number | null;
  children: ReactNode;
}

export function SensorCard({ title, message, bpm = null, children }: SensorCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap={16}>
        <HeartRateRing bpm={bpm} />
        <Column isFlexible gap={2}>
          <Text variant="row">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 } });
