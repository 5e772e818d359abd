import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/store/api/problems';
import { removeUpload, saveUploadRejection } from '@/store/media/uploads';
import { selectUploadProgress, type QueuedUpload } from '@/store/media/uploadsSlice';
import { selectIsOffline } from '@/store/sync/syncSlice';

interface UploadRowProps {
  upload: QueuedUpload;
  title: string;
  leading: ReactNode;
}

/** A queued file with its progress, the reason that it waits, or the reason that it was rejected. */
export function UploadRow({ upload, title, leading }: UploadRowProps) {
  const { runSave } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDiscard = () => setIsConfirming(true);

  return (
    <ListRow
      title={title}
      leading={leading}
      trailing={
        !upload.rejection && (
          <IconButton
            icon="close"
            label="Cancel upload"
            color="foregroundSubtle"
            onPress={confirmDiscard}
            style={styles.cancel}
          />
        )
      }
    >
      {upload.rejection ? (
        <>
          <ErrorText message={describeProblem(upload.rejection)} />
          <Row gap={20} style={styles.actions}>
            <Button
              variant="text"
              color="foreground"
              label="Retry"
              onPress={() => runSave(saveUploadRejection(upload.id, null))}
            />
            <Button variant="text" color="danger" label="Discard" onPress={confirmDiscard} />
          </Row>
        </>
      ) : (
        <UploadStatus uploadId={upload.id} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Discard this upload?"
          message="It has not been saved to your account, and Tercet’s copy is removed from this phone."
          confirmLabel="Discard upload"
          onConfirm={() => runSave(removeUpload(upload))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListRow>
  );
}

function UploadStatus({ uploadId }: { uploadId: string }) {
  const isOffline = useAppSelector(selectIsOffline);
  const progress = useAppSelector(selectUploadProgress);
  if (isOffline) {
    return <Text variant="caption">You’re offline. This uploads when you reconnect.</Text>;
  }
  if (progress?.uploadId !== uploadId) {
    return (
      <Text variant="caption">
        {progress ? 'Waiting to upload' : 'Not uploaded yet. Trying again shortly.'}
      </Text>
    );
  }
  return (
    <Column gap={6}>
      <Text variant="caption" isTabular>
        Uploading, {Math.round(progress.fraction * 100)}%
      </Text>
      <ProgressBar label="Upload" fraction={progress.fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cancel: { marginHorizontal: -10 },
  actions: { flexWrap: 'wrap', rowGap: 0, marginBottom: -10 },
});
