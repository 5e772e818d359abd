import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** The reason beside a field or a button. It renders nothing without a message. */
export function ErrorText({ message }: { message?: string }) {
  // iOS has no live regions, and `Text` ignores `aria-live` on Android.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text variant="captionStrong" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}
