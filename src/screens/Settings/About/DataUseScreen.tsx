import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { CARD_PADDING } from '@/theme/metrics';

import { PRIVACY_TOPICS_BY_HEADING } from './privacyTopics';

export function DataUseScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle overline="Privacy" title="Who sees what" />
      {Object.entries(PRIVACY_TOPICS_BY_HEADING).map(([label, topics]) => (
        <RowGroup key={label} label={label}>
          {topics.map(({ icon, title, text }) => (
            <Column key={title} gap={6} style={styles.topic}>
              <Row gap={8}>
                <Icon name={icon} size={20} color="accent" />
                <Text variant="row" style={styles.title}>
                  {title}
                </Text>
              </Row>
              <Text color="foregroundMuted">{text}</Text>
            </Column>
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { paddingVertical: CARD_PADDING }, title: { flex: 1 } });
