import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface PromptCardProps {
  overline: string;
  text: string;
  description?: string;
  actionLabel: string;
  onPress: () => void;
}

/** The featured card of a screen, with its main action. */
export function PromptCard({ overline, text, description, actionLabel, onPress }: PromptCardProps) {
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="cardTitle" style={styles.text}>
        {text}
      </Text>
      {description !== undefined && <Text color="foregroundMuted">{description}</Text>}
      <Button label={actionLabel} icon="create-outline" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 18 }, text: { fontSize: 20 } });
