import type { Ref } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageInput } from '@/components/ui/MessageInput';

import { useCommentForm } from './useCommentForm';
import { useGuidelinesGate } from './useGuidelinesGate';

export function CommentBar({ postId, inputRef }: { postId: string; inputRef: Ref<TextInput> }) {
  const { control, submitForm, isSubmitting, formError } = useCommentForm(postId);
  const { field, fieldState } = useController({ control, name: 'body' });
  const { runWithGuidelines, guidelinesSheet } = useGuidelinesGate(submitForm);
  const hasText = field.value.trim() !== '';

  return (
    <BottomBar>
      <ErrorText message={formError} />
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
        onSend={runWithGuidelines}
      />
      {guidelinesSheet}
      <DiscardGuard hasChanges={hasText} isSaved={false} />
    </BottomBar>
  );
}
