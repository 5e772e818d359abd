import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type Ref } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { DiscardGuard } from '@/components/domain/DiscardGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { messageSchema } from '@/rules/community/messageSchema';
import { BorderlessInput } from '@/screens/Mental/BorderlessInput';
import { publishComment } from '@/store/community/publishing';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { usePublishing } from './usePublishing';

export function CommentBar({ postId, inputRef }: { postId: string; inputRef: Ref<TextInput> }) {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  const { colors } = useTheme();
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
      <Row gap={8} style={styles.row}>
        <BorderlessInput
          ref={inputRef}
          label="Your comment"
          placeholder="Add a comment"
          scrollEnabled
          readOnly={isSubmitting}
          value={field.value}
          onChangeText={field.onChange}
          style={[styles.input, { backgroundColor: colors.background }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          color="onAccent"
          isDisabled={!hasText || isSubmitting}
          onPress={submitForm}
          style={[styles.send, { backgroundColor: colors.accent }]}
        />
      </Row>
      <DiscardGuard hasChanges={hasText} isSaved={false} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    maxHeight: 132,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
  },
  send: { borderRadius: TOUCH_TARGET / 2 },
});
