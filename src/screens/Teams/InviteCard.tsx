import { StyleSheet } from 'react-native';

import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

export function InviteCard({ name, code }: { name: string; code: string }) {
  const { sharing } = useServices();
  const runRequest = useRequestToast();
  const invitation = `Join “${name}” on Tercet. Open Community, choose Teams and enter the code ${code}.`;
  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text variant="overline">Invite code</Text>
        <Text
          variant="row"
          selectable
          aria-label={`Invite code: ${[...code].join(' ')}`}
          maxFontSizeMultiplier={1.4}
          style={styles.code}
        >
          {code}
        </Text>
      </Column>
      <Button
        label="Share"
        accessibilityLabel="Share the code"
        icon="share-outline"
        isCompact
        onPress={() => runRequest(() => sharing.shareText(invitation))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  code: { fontSize: 22, lineHeight: 28, letterSpacing: 3 },
});
