import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import type { RecordKey } from '@/database/records';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/store/api/problems';
import { discardRejectedRecord } from '@/store/sync/localWrite';
import { selectUnsyncedRecord } from '@/store/sync/syncSlice';

import { useSave } from './useSave';

interface RejectionNoticeProps extends RecordKey {
  /** Leave it out on the screen that edits the record. */
  onEdit?: () => void;
  onDiscarded?: () => void;
}

/** Says why the server rejected a record, with Edit and Discard. Otherwise it renders nothing. */
export function RejectionNotice({ onEdit, onDiscarded, ...key }: RejectionNoticeProps) {
  const rejection = useAppSelector((state) => selectUnsyncedRecord(state, key)?.rejection);
  const { runSave } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!rejection) {
    return null;
  }
  return (
    <>
      <Notice
        icon="alert-circle-outline"
        color="danger"
        message={`Saved on this phone only. ${describeProblem(rejection)}`}
        actions={
          <>
            {onEdit && <Button variant="text" color="foreground" label="Edit" onPress={onEdit} />}
            <Button
              variant="text"
              color="danger"
              label="Discard"
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Discard this change?"
          message="What could not be synced is removed from this phone."
          confirmLabel="Discard change"
          onConfirm={() => runSave(discardRejectedRecord(key), onDiscarded)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
