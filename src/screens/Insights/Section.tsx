import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ title, description, children }: SectionProps) {
  return (
    <Entrance index={2} style={styles.section}>
      <Column gap={2}>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </Column>
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({ section: { gap: 12, marginTop: 12 } });
