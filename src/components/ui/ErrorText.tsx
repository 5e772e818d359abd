import { Text } from './Text';

/** The reason beside a field or a button. It renders nothing without a message. */
export function ErrorText({ message }: { message?: string }) {
  return message ? (
    <Text variant="captionStrong" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  ) : null;
}
