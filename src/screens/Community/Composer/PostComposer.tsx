import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MediaSourceSheet } from '@/components/domain/media/MediaSourceSheet';
import { DraftStatus } from '@/components/domain/status/DraftStatus';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useShowToast } from '@/components/ui/ToastHost';
import { TopBar } from '@/components/ui/TopBar';
import { useAutosave } from '@/hooks/useAutosave';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { MAX_MESSAGE_LENGTH, messageSchema } from '@/rules/community/messageSchema';
import { describeError } from '@/store/api/problems';
import {
  addDraftPhoto,
  deletePostDraft,
  getPostDraftKey,
  removeDraftPhoto,
  savePostDraft,
  type PostDraft,
  type PostSubject,
} from '@/store/community/postDrafts';
import { enqueuePost } from '@/store/community/postOutbox';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { SharedBadgeCard } from '../SharedCards';
import { DraftPhotoPreview } from './DraftPhotoPreview';
import { GuidelinesSheet } from './GuidelinesSheet';
import { useGuidelinesGate } from './useGuidelinesGate';
import { WorkoutPreview } from './WorkoutPreview';

interface PostComposerProps {
  subject: PostSubject;
  initialDraft: PostDraft;
}

export function PostComposer({ subject, initialDraft }: PostComposerProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { mediaPicker } = useServices();
  const { runSave, isSaving } = useSave();
  const isOffline = useAppSelector(selectIsOffline);
  // It stays true while the screen closes, so that a second press cannot queue the post again.
  const [isQueued, setIsQueued] = useState(false);
  const [photo, setPhoto] = useState(initialDraft.photo);
  const [sheet, setSheet] = useState<'photo' | 'guidelines' | 'discard' | null>(null);
  const form = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: { body: initialDraft.body },
  });
  const hasStoredDraft = Boolean(useStoredValue(getPostDraftKey(subject)));

  const autosaveStatus = useAutosave({
    subscribe: form.subscribe,
    saveDraft: ({ body }) => savePostDraft(subject, { body, photo }),
    isEnabled: !isQueued,
  });
  const closeSheet = () => setSheet(null);

  function closeComposer() {
    if (isOffline) {
      showToast({ message: 'You’re offline. This posts when you reconnect.' });
    } else if (subject.workoutId || subject.badge) {
      // A text post returns to the feed, whose card shows its progress.
      showToast({ message: 'Posting to the community' });
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { runWithGuidelines, guidelinesSheet } = useGuidelinesGate(() => {
    const { body } = messageSchema.parse(form.getValues());
    setIsQueued(true);
    dispatch(enqueuePost(subject, { body, photo })).then(closeComposer, (error: unknown) => {
      setIsQueued(false);
      form.setError('body', { message: describeError(error) });
    });
  });

  function togglePhoto() {
    if (photo) {
      runSave(removeDraftPhoto(subject, form.getValues('body'), photo), () => setPhoto(undefined));
    } else {
      setSheet('photo');
    }
  }

  const discardButton = hasStoredDraft && (
    <IconButton
      icon="trash-outline"
      label="Discard draft"
      isDisabled={isQueued}
      onPress={() => setSheet('discard')}
    />
  );
  const footer = (
    <Row gap={8} style={styles.actions}>
      <Button
        variant="outlined"
        icon={photo ? 'close-circle-outline' : 'image-outline'}
        label={photo ? 'Remove photo' : 'Add photo'}
        isDisabled={isQueued}
        onPress={togglePhoto}
      />
      <Button
        label="Post"
        isBusy={isQueued}
        isDisabled={isSaving}
        onPress={form.handleSubmit(runWithGuidelines)}
        style={styles.submit}
      />
    </Row>
  );
  return (
    <Screen
      header={
        <TopBar exit="close" actions={discardButton}>
          <DraftStatus status={autosaveStatus} />
        </TopBar>
      }
      footer={footer}
    >
      <ScreenTitle title="New post" />
      <FormTextField
        control={form.control}
        name="body"
        label="Your post"
        placeholder="A small win, a question or a word of support"
        multiline
        autoFocus={initialDraft.body === ''}
        readOnly={isQueued}
        maxCharacterCount={MAX_MESSAGE_LENGTH}
      />
      {subject.workoutId && <WorkoutPreview workoutId={subject.workoutId} />}
      {subject.badge && <SharedBadgeCard badge={subject.badge} />}
      {photo && <DraftPhotoPreview photo={photo} />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title="Visible to all members"
          subtitle="Read the community guidelines"
          onPress={() => setSheet('guidelines')}
        />
      </RowGroup>
      {guidelinesSheet}
      {sheet === 'guidelines' && <GuidelinesSheet onClose={closeSheet} />}
      {sheet === 'photo' && (
        <MediaSourceSheet
          title="Add a photo"
          pickMedia={(source) => mediaPicker.pickPhoto(source)}
          onPicked={(file) =>
            runSave(addDraftPhoto(subject, form.getValues('body'), file), setPhoto)
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmationSheet
          title="Discard this draft?"
          message="What you have written here will not be kept."
          confirmLabel="Discard draft"
          onConfirm={() => runSave(deletePostDraft(subject, photo), navigation.goBack)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, submit: { flexGrow: 1 } });
