import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { messageSchema } from '@/rules/community/messageSchema';
import { commentOutbox } from '@/store/community/commentOutbox';

/** Submitting moves the text to the outbox. The field is cleared once the comment is on disk. */
export function useCommentForm(postId: string) {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  // Both submissions of a double press have this id, and so make one comment.
  const [commentId, setCommentId] = useState(createUuid);
  const form = useForm({ resolver: zodResolver(messageSchema), defaultValues: { body: '' } });
  const submission = useServerSubmit(form, async ({ body }) => {
    await dispatch(commentOutbox.enqueueItem({ id: commentId, body, postId }));
    setCommentId(createUuid());
    form.setValue('body', '');
  });
  return { ...submission, control: form.control };
}
