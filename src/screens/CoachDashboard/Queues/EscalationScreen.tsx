import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatComposer } from '@/components/domain/chat/ChatComposer';
import { ChatScreen } from '@/components/domain/chat/ChatScreen';
import { MessageBubble } from '@/components/domain/chat/MessageBubble';
import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RemoteRecordScreen } from '@/components/domain/layout/RemoteRecordScreen';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/navigation/routes';
import { describeEscalation } from '@/rules/coaching/roster';
import { buildThread } from '@/rules/concierge/thread';
import type { Escalation } from '@/store/api/generated';
import {
  useGetEscalationQuery,
  useReplyToEscalationMutation,
  useResolveEscalationMutation,
} from '@/store/coaching/dashboardApi';
import { GUTTER } from '@/theme/metrics';

import { NeedLabel } from '../NeedLabel';

const MISSING = {
  title: 'This is closed',
  message: 'It was resolved or withdrawn, so its messages are private again.',
};

export function EscalationScreen({ route }: ScreenProps<'Escalation'>) {
  const query = useGetEscalationQuery({ id: route.params.escalationId });
  return (
    <RemoteRecordScreen query={query} missing={MISSING}>
      {(escalation) => <EscalationThread key={escalation.id} {...escalation} />}
    </RemoteRecordScreen>
  );
}

function EscalationThread({ id, member, reason, messages }: Escalation) {
  const navigation = useNavigation();
  const runRequest = useRequestToast();
  const [replyToEscalation] = useReplyToEscalationMutation();
  const [resolveEscalation, { isLoading: isResolving }] = useResolveEscalationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function resolveAndClose() {
    await resolveEscalation({ id }).unwrap();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const header = (
    <>
      <OnlineTopBar
        actions={
          <Button
            label="Resolve"
            icon="checkmark"
            variant="outlined"
            isCompact
            isBusy={isResolving}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <View style={styles.member}>
        <ListRow
          leading={<MemberAvatar member={member} size={44} />}
          title={member.displayName}
          maxLineCount={1}
          onPress={() =>
            navigation.navigate('CoachedMember', { memberId: member.id }, { pop: true })
          }
        >
          <NeedLabel {...describeEscalation(reason)} />
        </ListRow>
      </View>
      <Divider />
    </>
  );
  const notice =
    reason === 'safety' ? (
      <Notice
        icon="medkit-outline"
        color="danger"
        message="They were pointed to emergency help first. Check on them as soon as you can."
      />
    ) : (
      <Notice
        icon="lock-closed-outline"
        message="You see only the shared messages, until you resolve this."
      />
    );

  return (
    <>
      <ChatScreen
        header={header}
        items={buildThread([...messages].reverse())}
        ownRole="coach"
        renderMessage={({ message }) => (
          <MessageBubble message={message} isOwn={message.role === 'coach'} />
        )}
        beforeMessages={notice}
        footer={
          <ChatComposer
            draftKey={{ scope: 'draft', name: `coachReply/${member.id}` }}
            sentMessages={messages}
            placeholder="Write a reply"
            onSend={(chatMessageInput) => replyToEscalation({ id, chatMessageInput }).unwrap()}
          />
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Resolve this escalation?"
          message={`You can no longer read or answer these messages. ${member.displayName} keeps your replies.`}
          confirmLabel="Mark as resolved"
          isDestructive={false}
          onConfirm={() => runRequest(resolveAndClose, 'Escalation resolved')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ member: { paddingHorizontal: GUTTER, marginTop: -8 } });
