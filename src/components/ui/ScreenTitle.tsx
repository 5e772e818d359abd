import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenTitleProps {
  overline?: string;
  title: string;
  description?: string;
  /** Sits beside the title, and below it when there is no room. */
  action?: ReactNode;
}

export function ScreenTitle({ overline, title, description, action }: ScreenTitleProps) {
  return (
    <Column gap={4}>
      {overline !== undefined && <Text variant="overline">{overline}</Text>}
      <Row gap={8} style={styles.row}>
        <Text variant="screenTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {description !== undefined && <Text color="foregroundMuted">{description}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1, minWidth: 0 },
});
