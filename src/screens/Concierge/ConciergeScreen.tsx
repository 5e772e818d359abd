import { useState } from 'react';

import { ChatComposer } from '@/components/domain/chat/ChatComposer';
import { ChatScreen } from '@/components/domain/chat/ChatScreen';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCachedResponse } from '@/hooks/useCachedResponse';
import { useChatHistory } from '@/hooks/useChatHistory';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { buildThread } from '@/rules/concierge/thread';
import { CONCIERGE_KEY, useGetConciergeQuery } from '@/store/concierge/conciergeApi';
import { CHAT_DRAFT_KEY, chatOutbox, enqueueChatDraft } from '@/store/concierge/outbox';

import { useRunChatAction } from './chatActions';
import { ConciergeHeader } from './ConciergeHeader';
import { ReportReplySheet } from './ReportReplySheet';
import { QuestionStrip, Welcome } from './SuggestedQuestions';
import { ThreadMessage } from './ThreadMessage';
import { ThreadSkeleton, TypingIndicator } from './ThreadPlaceholders';
import { useSendQuestion } from './useSendQuestion';

export function ConciergeScreen({ navigation }: ScreenProps<'Concierge'>) {
  const dispatch = useAppDispatch();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('concierge');
  const concierge = useCachedResponse(CONCIERGE_KEY, useGetConciergeQuery().data);
  const { query, messages } = useChatHistory();
  const items = buildThread(messages ?? [], useAppSelector(chatOutbox.selectItems));
  const isAwaitingReply = useAppSelector(chatOutbox.selectIsSending);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const paging = createPagingProps(query);
  const canSuggest = items.length > 0 && items[0]?.message.responder !== 'safety';
  const questions = (hasFeature && concierge?.suggestedQuestions) || [];

  /** Offers the message with `messageId` for sharing, by default the member's latest. */
  function askCoach(messageId?: string) {
    const message = messages?.find(({ id, role }) =>
      messageId ? id === messageId : role === 'user',
    );
    runWithFeature(() => navigation.navigate('AskCoach', { message }));
  }
  const runAction = useRunChatAction(askCoach);
  const sendQuestion = useSendQuestion();

  const footer = hasFeature ? (
    <ChatComposer
      draftKey={CHAT_DRAFT_KEY}
      placeholder="Ask the concierge"
      onSend={(input) => dispatch(enqueueChatDraft(input))}
      suggestions={canSuggest && <QuestionStrip questions={questions} onSelect={sendQuestion} />}
    />
  ) : (
    <BottomBar>
      <Text variant="caption" isCentered>
        Your history stays yours. New messages are part of Elite.
      </Text>
      <Button
        label="See Elite"
        icon="lock-closed"
        onPress={() => runWithFeature(() => query.refetch())}
      />
    </BottomBar>
  );

  return (
    <>
      <ChatScreen
        header={
          <ConciergeHeader
            concierge={concierge}
            canClear={items.length > 0 && !isAwaitingReply}
            onAskCoach={() => askCoach()}
          />
        }
        items={items}
        ownRole="user"
        renderMessage={(item) => (
          <ThreadMessage
            {...item}
            hasCoach={concierge?.coach !== undefined}
            onAction={runAction}
            onReport={setReportedId}
          />
        )}
        onEndReached={paging.onEndReached}
        beforeMessages={
          <>
            <QueryStatus
              query={query}
              hasContent={messages !== undefined || items.length > 0}
              skeleton={<ThreadSkeleton />}
            />
            {paging.ListFooterComponent}
            {messages && items.length === 0 && (
              <Welcome questions={questions} onSelect={sendQuestion} />
            )}
          </>
        }
        afterMessages={isAwaitingReply && items[0]?.queued && <TypingIndicator />}
        footer={footer}
      />
      {reportedId && (
        <ReportReplySheet messageId={reportedId} onClose={() => setReportedId(null)} />
      )}
      {upgradeSheet}
    </>
  );
}
