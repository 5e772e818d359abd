import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Row } from '@/components/ui/Layout';
import { useShowToast } from '@/components/ui/ToastHost';
import { useAppDispatch } from '@/hooks/useStore';
import type { PhotoPair } from '@/rules/body/timeline';
import type { Photo } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { deletePhoto } from '@/store/body/photos';

import { EditPhotoSheet } from './EditPhotoSheet';

export function PhotoActions({ photo, pair }: { photo: Photo; pair?: PhotoPair }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  // A sheet keeps the photo that it opened for, even if a refresh changes the one on screen.
  const [sheet, setSheet] = useState<{ type: 'edit' | 'delete'; photo: Photo } | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = () => setSheet(null);

  async function removePhoto(photoId: string) {
    setIsDeleting(true);
    try {
      await dispatch(deletePhoto(photoId));
      showToast({ message: 'Photo deleted' });
    } catch (error) {
      showToast({
        message: describeError(error),
        action: { label: 'Retry', onPress: () => removePhoto(photoId) },
      });
    }
    setIsDeleting(false);
  }

  return (
    <Row gap={24} style={styles.actions}>
      {pair && (
        <Button
          variant="text"
          color="foreground"
          isCompact
          icon="git-compare-outline"
          label="Compare"
          onPress={() =>
            navigation.navigate('PhotoComparison', { before: pair.before.id, after: pair.after.id })
          }
        />
      )}
      <Button
        variant="text"
        color="foreground"
        isCompact
        icon="create-outline"
        label="Edit"
        onPress={() => setSheet({ type: 'edit', photo })}
      />
      <Button
        variant="text"
        color="danger"
        isCompact
        icon="trash-outline"
        label="Delete"
        isBusy={isDeleting}
        onPress={() => setSheet({ type: 'delete', photo })}
      />
      {sheet?.type === 'edit' && <EditPhotoSheet photo={sheet.photo} onClose={closeSheet} />}
      {sheet?.type === 'delete' && (
        <ConfirmationSheet
          title="Delete this photo?"
          message="It is removed from your account for good."
          confirmLabel="Delete photo"
          onConfirm={() => removePhoto(sheet.photo.id)}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'center' },
});
