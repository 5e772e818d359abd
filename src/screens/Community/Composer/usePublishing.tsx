import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSave } from '@/components/domain/status/useSave';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useAppSelector } from '@/hooks/useStore';
import type { MessageValues } from '@/rules/community/messageSchema';
import type { PublishOutcome } from '@/store/community/publishing';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { GuidelinesSheet } from './GuidelinesSheet';

const EARLIER_VERSION_MESSAGE =
  'Your earlier version was posted after all. Send again to post this one too.';

/**
 * Submits a post or comment form. A submission waits for the guidelines to be accepted and for a
 * connection, and an edit in the meantime withdraws it.
 */
export function usePublishing(
  form: UseFormReturn<MessageValues>,
  publishBody: (body: string) => Promise<PublishOutcome>,
) {
  const { runSave } = useSave();
  const { hasAcceptedGuidelines = false } = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const [isWaiting, setIsWaiting] = useState(false);
  const canPublish = hasAcceptedGuidelines && !isOffline;

  const submission = useServerSubmit(form, async ({ body }) => {
    setIsWaiting(!canPublish);
    if (canPublish && (await publishBody(body)) === 'earlierVersionPublished') {
      form.setError('root', { message: EARLIER_VERSION_MESSAGE });
    }
  });
  const resumeSubmission = useEffectEvent(submission.submitForm);

  useEffect(() => {
    if (isWaiting && canPublish) {
      resumeSubmission();
    }
  }, [isWaiting, canPublish]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setIsWaiting(false),
      }),
    [form],
  );

  const waitingNotice = hasAcceptedGuidelines ? (
    isOffline && (
      <Notice
        icon="cloud-offline-outline"
        message="You’re offline. Stay here and this posts when you reconnect."
      />
    )
  ) : (
    <GuidelinesSheet
      onAccept={() => runSave(updateProfile({ hasAcceptedGuidelines: true }))}
      onClose={() => setIsWaiting(false)}
    />
  );
  const status = (
    <>
      {isWaiting && waitingNotice}
      <ErrorText message={submission.formError} />
    </>
  );
  return { submitForm: submission.submitForm, isSubmitting: submission.isSubmitting, status };
}
