import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { AutosaveStatus } from '@/hooks/useAutosave';

import { DiscardGuard } from '../layout/DiscardGuard';

/** Says whether a form's draft is stored. While it is not, leaving the screen asks first. */
export function DraftStatus({ status }: { status: AutosaveStatus }) {
  if (status === 'failed') {
    return (
      <>
        <ErrorText message="Draft not saved. Check your storage." />
        <DiscardGuard hasChanges isSaved={false} />
      </>
    );
  }
  return (
    status === 'saved' && (
      <Row gap={4}>
        <Icon name="checkmark" size={14} color="foregroundSubtle" />
        <Text variant="caption">Draft saved</Text>
      </Row>
    )
  );
}
