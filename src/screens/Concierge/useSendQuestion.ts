import { useRef } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import { useServices } from '@/hooks/useServices';
import { enqueueChatMessage } from '@/store/concierge/outbox';

/** A save or a reply can finish between the two presses, so neither can serve as the guard. */
const DOUBLE_PRESS_INTERVAL_MS = 1_000;

/** Returns a function that sends a suggested question, once for a double press. */
export function useSendQuestion() {
  const { createUuid } = useServices();
  const { runSave } = useSave();
  const lastPress = useRef<{ text: string; pressedAtMs: number }>(null);

  return function sendQuestion(text: string): void {
    const previous = lastPress.current;
    const pressedAtMs = Date.now();
    lastPress.current = { text, pressedAtMs };
    const isDoublePress =
      previous?.text === text && pressedAtMs - previous.pressedAtMs < DOUBLE_PRESS_INTERVAL_MS;
    if (!isDoublePress) {
      runSave(enqueueChatMessage({ id: createUuid(), text }));
    }
  };
}
