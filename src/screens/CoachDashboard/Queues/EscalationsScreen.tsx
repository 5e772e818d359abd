import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { describeEscalation } from '@/rules/coaching/roster';
import type { Escalation } from '@/store/api/generated';
import { useListEscalationsQuery } from '@/store/coaching/dashboardApi';

import { NeedLabel } from '../NeedLabel';
import { MessageExcerpt } from './MessageExcerpt';
import { QueueScreen } from './QueueScreen';

export function EscalationsScreen() {
  const query = useListEscalationsQuery();
  return (
    <QueueScreen<Escalation>
      query={query}
      title="Escalations"
      overline="Safety first, then oldest"
      accent="mental"
      emptyMessage="Questions and alerts from the concierge arrive here."
      getKey={({ id }) => id}
      getQueuedAt={({ createdAt }) => createdAt}
      renderRow={(escalation) => <EscalationRow {...escalation} />}
    />
  );
}

function EscalationRow({ id, member, reason, messages, createdAt }: Escalation) {
  const navigation = useNavigation();
  const lastMessage = messages.at(-1);
  return (
    <ListRow
      leading={<MemberAvatar member={member} size={40} />}
      title={member.displayName}
      maxLineCount={2}
      onPress={() => navigation.navigate('Escalation', { escalationId: id })}
    >
      {lastMessage && (
        <MessageExcerpt
          text={`${lastMessage.role === 'coach' ? 'Replied: ' : ''}${lastMessage.text}`}
        />
      )}
      <Row gap={8} style={styles.details}>
        <NeedLabel {...describeEscalation(reason)} />
        <AgeText instant={createdAt} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { flexWrap: 'wrap', rowGap: 0 } });
