import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/hooks/useStore';
import type { ThreadItem } from '@/rules/concierge/thread';
import { formatDate } from '@/rules/format';
import { countDaysBetween, toLocalDate } from '@/rules/localDate';
import type { ChatRole, LocalDate } from '@/store/api/generated';
import { selectNowMs } from '@/store/member/deviceSlice';
import { GUTTER } from '@/theme/metrics';

import { Column } from '../../ui/Layout';
import { ScreenBanner } from '../../ui/ScreenBanner';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Text } from '../../ui/Text';
import { THREAD_PADDING, useChatScroll } from './useChatScroll';

interface ChatScreenProps extends Pick<FlatListProps<ThreadItem>, 'onEndReached'> {
  header: ReactNode;
  /** Newest first. */
  items: ThreadItem[];
  renderMessage: (item: ThreadItem) => ReactNode;
  /** The list returns to its newest message whenever the reader has written another. */
  ownRole: ChatRole;
  beforeMessages?: ReactNode;
  afterMessages?: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
}

/** A conversation that opens at its newest message. */
export function ChatScreen({
  header,
  items,
  renderMessage,
  ownRole,
  beforeMessages,
  afterMessages,
  footer,
  onEndReached,
}: ChatScreenProps) {
  const insets = useSafeAreaInsets();
  const { listRef, measureList, measureItem } = useChatScroll(items, ownRole);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScreenFrame>
        {header}
        <ScreenBanner />
        {items.length === 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {beforeMessages}
          </ScrollView>
        ) : (
          <FlatList
            ref={listRef}
            inverted
            onLayout={measureList}
            data={items}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item, index }) => (
              <Column gap={12} onLayout={(event) => measureItem(event, index)} style={styles.item}>
                {item.startedDate && <DateHeading date={item.startedDate} />}
                {renderMessage(item)}
              </Column>
            )}
            ListHeaderComponent={<View>{afterMessages}</View>}
            ListFooterComponent={<View>{beforeMessages}</View>}
            onEndReached={onEndReached}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )}
        {footer}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

function DateHeading({ date }: { date: LocalDate }) {
  const today = useAppSelector((state) => toLocalDate(new Date(selectNowMs(state))));
  return (
    <Text variant="overline" role="heading" isCentered style={styles.date}>
      {['Today', 'Yesterday'][countDaysBetween(date, today)] ?? formatDate(date, 'medium')}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingVertical: THREAD_PADDING },
  item: { paddingVertical: 5 },
  date: { marginTop: 8 },
});
