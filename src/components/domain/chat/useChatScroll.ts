import { useEffect, useRef, useState } from 'react';
import { Keyboard, type FlatList, type LayoutChangeEvent } from 'react-native';

import type { ThreadItem } from '@/rules/concierge/thread';
import type { ChatRole } from '@/store/api/generated';

export const THREAD_PADDING = 8;

/**
 * Scrolls an inverted list to its newest message whenever the reader has written one. Safety guidance
 * starts with the emergency number, so when it does not fit, its beginning is shown instead of its end.
 */
export function useChatScroll(items: readonly ThreadItem[], ownRole: ChatRole) {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [guidanceHeight, setGuidanceHeight] = useState(0);
  const lastOwnId = items.find(({ message }) => message.role === ownRole)?.message.id;
  const endsInGuidance = items[0]?.message.responder === 'safety';
  const offset = endsInGuidance ? Math.max(guidanceHeight + THREAD_PADDING - listHeight, 0) : 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [lastOwnId, offset]);

  useEffect(() => {
    if (endsInGuidance) {
      Keyboard.dismiss();
    }
  }, [endsInGuidance]);

  return {
    listRef,
    measureList: ({ nativeEvent }: LayoutChangeEvent) => setListHeight(nativeEvent.layout.height),
    measureItem({ nativeEvent }: LayoutChangeEvent, index: number) {
      if (index === 0 && endsInGuidance) {
        setGuidanceHeight(nativeEvent.layout.height);
      }
    },
  };
}
