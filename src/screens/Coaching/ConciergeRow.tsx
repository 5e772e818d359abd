import { useNavigation } from '@react-navigation/native';

import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useChatHistory } from '@/hooks/useChatHistory';
import { useAppSelector } from '@/hooks/useStore';
import { buildThread } from '@/rules/concierge/thread';
import { chatOutbox } from '@/store/concierge/outbox';

/** A member without the feature can still open a thread that they have. */
export function ConciergeRow() {
  const navigation = useNavigation();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('concierge');
  const { messages = [] } = useChatHistory();
  const lastMessage = buildThread(messages, useAppSelector(chatOutbox.selectItems))[0]?.message;
  const isLocked = !hasFeature && !lastMessage;
  const openConcierge = () => navigation.navigate('Concierge');

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="chatbubbles" />}
          title="Concierge"
          subtitle={lastMessage?.text ?? 'Ask about your practice'}
          maxLineCount={2}
          trailing={
            isLocked ? <Icon name="lock-closed" size={18} color="foregroundSubtle" /> : undefined
          }
          onPress={isLocked ? () => runWithFeature(openConcierge) : openConcierge}
        />
      </RowGroup>
      {upgradeSheet}
    </>
  );
}
