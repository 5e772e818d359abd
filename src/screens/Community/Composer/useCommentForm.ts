import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { messageSchema } from '@/rules/community/messageSchema';
import { publishComment } from '@/store/community/comments';
import { selectIsOffline } from '@/store/sync/syncSlice';

const EARLIER_VERSION_MESSAGE =
  'Your earlier version was posted after all. Send again to post this one too.';

/** A comment submitted offline waits for the connection, and an edit in the meantime withdraws it. */
export function useCommentForm(postId: string) {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [commentId, setCommentId] = useState(createUuid);
  const [isWaiting, setIsWaiting] = useState(false);
  const form = useForm({ resolver: zodResolver(messageSchema), defaultValues: { body: '' } });

  const submission = useServerSubmit(form, async ({ body }) => {
    setIsWaiting(isOffline);
    if (isOffline) {
      return;
    }
    const outcome = await dispatch(publishComment(postId, { id: commentId, body }));
    setCommentId(createUuid());
    if (outcome === 'published') {
      form.setValue('body', '');
    } else {
      form.setError('root', { message: EARLIER_VERSION_MESSAGE });
    }
  });
  const resumeSubmission = useEffectEvent(submission.submitForm);

  useEffect(() => {
    if (isWaiting && !isOffline) {
      resumeSubmission();
    }
  }, [isWaiting, isOffline]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setIsWaiting(false),
      }),
    [form],
  );

  return { ...submission, control: form.control, isWaiting: isWaiting && isOffline };
}
