import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type Ref } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageInput } from '@/components/ui/MessageInput';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { messageSchema } from '@/rules/community/messageSchema';
import { publishComment } from '@/store/community/publishing';

import { usePublishing } from './usePublishing';

export function CommentBar({ postId, inputRef }: { postId: string; inputRef: Ref<TextInput> }) {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  const [commentId, setCommentId] = useState(createUuid);
  const form = useForm({ resolver: zodResolver(messageSchema), defaultValues: { body: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const { submitForm, isSubmitting, status } = usePublishing(form, async (body) => {
    const outcome = await dispatch(publishComment(postId, { id: commentId, body }));
    setCommentId(createUuid());
    if (outcome === 'published') {
      form.setValue('body', '');
    }
    return outcome;
  });
  const hasText = field.value.trim() !== '';

  return (
    <BottomBar>
      {status}
      {hasText && <ErrorText message={fieldState.error?.message} />}
      <MessageInput
        ref={inputRef}
        label="Your comment"
        placeholder="Add a comment"
        readOnly={isSubmitting}
        value={field.value}
        onChangeText={field.onChange}
        sendLabel="Send comment"
        canSend={hasText && !isSubmitting}
        onSend={submitForm}
      />
      <DiscardGuard hasChanges={hasText} isSaved={false} />
    </BottomBar>
  );
}
