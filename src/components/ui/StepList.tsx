import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

/** Numbered instructions, such as form cues. */
export function StepList({ steps }: { steps: readonly string[] }) {
  return (
    <Column gap={10}>
      {steps.map((step, index) => (
        <Row key={step} style={styles.step}>
          <Text variant="row" color="accent" isTabular>
            {index + 1}
          </Text>
          <Text color="foregroundMuted" style={styles.text}>
            {step}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, text: { flex: 1 } });
