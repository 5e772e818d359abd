import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RemoteRecordScreen } from '@/components/domain/layout/RemoteRecordScreen';
import { FormVideoDetails } from '@/components/domain/video/FormVideoDetails';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/ToastHost';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { feedbackSchema, MAX_FEEDBACK_LENGTH } from '@/rules/coaching/formVideo';
import type { FormVideo } from '@/store/api/generated';
import {
  useGetCoachedFormVideoQuery,
  useSaveFormFeedbackMutation,
} from '@/store/coaching/dashboardApi';

const MISSING = {
  title: 'This video is gone',
  message: 'The member deleted it, or you no longer coach them.',
};

export function VideoReviewScreen({ route }: ScreenProps<'VideoReview'>) {
  const query = useGetCoachedFormVideoQuery({ id: route.params.videoId });
  return (
    <RemoteRecordScreen query={query} missing={MISSING}>
      {(video) => <ReviewForm video={video} onReload={query.refetch} />}
    </RemoteRecordScreen>
  );
}

function ReviewForm({ video, onReload }: { video: FormVideo; onReload: () => Promise<unknown> }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [saveFeedback, { isSuccess }] = useSaveFormFeedbackMutation();
  const form = useForm({
    resolver: zodResolver(feedbackSchema),
    // The first `video` can be a cached one from before its feedback.
    values: { feedback: video.feedback ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { displayName } = video.member;
  const isReviewed = video.status === 'reviewed';
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async (formFeedback) => {
    await saveFeedback({ id: video.id, formFeedback }).unwrap();
    showToast({ message: isReviewed ? 'Feedback updated' : `Feedback sent to ${displayName}` });
  });

  const memberButton = (
    <Button
      label="View member"
      icon="person-outline"
      variant="outlined"
      isCompact
      onPress={() => navigation.navigate('CoachedMember', { memberId: video.member.id })}
    />
  );

  return (
    <Screen
      header={<OnlineTopBar actions={memberButton} />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button
            label={isReviewed ? 'Update feedback' : 'Send feedback'}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormVideoDetails video={video} overline={displayName} onReload={onReload} />
      <FormTextField
        control={form.control}
        name="feedback"
        label="Feedback"
        placeholder="What works, and one thing to change"
        maxCharacterCount={MAX_FEEDBACK_LENGTH}
        multiline
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
