import { StyleSheet } from 'react-native';

import { PILLAR_ICONS } from '@/components/domain/pillars/pillarLabels';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount } from '@/rules/format';

import { Section } from './Section';

export function BestStreaksSection() {
  return (
    <Section title="Best streaks" description="Days in a row">
      <Row style={styles.cards}>
        {useStreaks().map(({ pillar, current, best }) => (
          <Card key={pillar} style={styles.card}>
            <Column
              accessible
              aria-label={`Best ${pillar} streak: ${formatCount(best, 'day')}, now ${current}`}
              style={styles.content}
            >
              <IconTile icon={PILLAR_ICONS[pillar]} color={pillar} />
              <Text variant="screenTitle" color={pillar} style={styles.figure}>
                {best.toLocaleString()}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={1.3} isCentered>
                {best > 0 && current === best ? 'Ongoing' : `Now ${current}`}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1, paddingHorizontal: 4 },
  content: { alignItems: 'center' },
  figure: { marginTop: 8 },
});
