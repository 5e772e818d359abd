import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import type { Concierge } from '@/store/api/generated';
import { clearChatHistory } from '@/store/concierge/outbox';
import { GUTTER } from '@/theme/metrics';

interface ConciergeHeaderProps {
  concierge?: Concierge;
  canClear: boolean;
  onAskCoach: () => void;
}

export function ConciergeHeader({ concierge, canClear, onAskCoach }: ConciergeHeaderProps) {
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();
  const [sheet, setSheet] = useState<'about' | 'clear' | null>(null);
  const closeSheet = () => setSheet(null);

  const actions = (
    <Row gap={0}>
      <Button label="Ask coach" variant="text" isCompact onPress={onAskCoach} />
      <IconButton
        icon="ellipsis-vertical"
        label="About this chat"
        onPress={() => setSheet('about')}
        style={styles.menu}
      />
    </Row>
  );
  return (
    <>
      <OnlineTopBar actions={actions}>
        <Text
          variant="cardTitle"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          Concierge
        </Text>
      </OnlineTopBar>
      {concierge?.isEscalated && (
        <Row aria-live="polite" style={styles.escalation}>
          <StatusLabel
            icon={concierge.coach ? 'flag' : 'hourglass-outline'}
            color="mental"
            label={
              concierge.coach
                ? `Flagged for ${concierge.coach.displayName}`
                : 'You don’t have a coach yet'
            }
          />
        </Row>
      )}
      <Divider />
      {sheet === 'about' && (
        <Sheet title="About this chat" onClose={closeSheet}>
          <RowGroup>
            {concierge && <ResponderRow hasModel={concierge.hasModel} />}
            <ListRow
              leading={<IconTile icon="lock-closed-outline" />}
              title="Private to you"
              subtitle="Your coach sees a message only when you share or report it, or it raises an alert. The concierge never reads your journal."
            />
          </RowGroup>
          <Button
            label="Clear history"
            icon="trash-outline"
            variant="outlined"
            color="danger"
            isDisabled={!canClear}
            onPress={() => setSheet('clear')}
          />
        </Sheet>
      )}
      {sheet === 'clear' && (
        <ConfirmationSheet
          title="Clear your history?"
          message="Every message is deleted, your coach’s too, and the concierge forgets them. An open question to your coach is withdrawn."
          confirmLabel="Delete all messages"
          onConfirm={() => runRequest(() => dispatch(clearChatHistory()), 'History cleared')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function ResponderRow({ hasModel }: { hasModel: boolean }) {
  return hasModel ? (
    <ListRow
      leading={<IconTile icon="sparkles-outline" />}
      title="An AI model answers"
      subtitle="It can be wrong. When it is unavailable you get a built-in reply, and each reply says which it is."
    />
  ) : (
    <ListRow
      leading={<IconTile icon="list-outline" />}
      title="Built-in replies"
      subtitle="No AI model is in use. The concierge answers a set of questions from your own data, and says when it cannot."
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, fontSize: 20, marginLeft: -8 },
  menu: { marginRight: -16 },
  escalation: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingBottom: 8 },
});
