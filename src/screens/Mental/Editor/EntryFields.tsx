import { useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { BorderlessInput, ENTRY_TEXT_STYLES } from '@/components/ui/BorderlessInput';
import { ErrorText } from '@/components/ui/ErrorText';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppSelector } from '@/hooks/useStore';
import { findPrompt, getEntryTitle, type EntryText, type EntryTopic } from '@/rules/journal';
import { selectCatalog } from '@/store/member/selectors';

import { PromptQuote } from '../PromptQuote';

/** The page of a journal entry or of a mindset response, whose title is that of its exercise. */
export function EntryFields({
  control,
  topic,
}: {
  control: Control<EntryText>;
  topic: EntryTopic;
}) {
  const catalog = useAppSelector(selectCatalog);
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const bodyRef = useRef<TextInput>(null);
  const prompt = findPrompt(topic, catalog);
  const isMindset = topic.kind === 'mindset';
  return (
    <>
      {isMindset ? (
        <ScreenTitle title={getEntryTitle(topic, catalog)} description={prompt?.introduction} />
      ) : (
        <BorderlessInput
          label="Title"
          placeholder="Add a title"
          value={title.field.value}
          onChangeText={title.field.onChange}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          maxFontSizeMultiplier={1.3}
          style={ENTRY_TEXT_STYLES.title}
        />
      )}
      <ErrorText message={title.fieldState.error?.message} />
      {prompt && prompt.text !== title.field.value && <PromptQuote text={prompt.text} />}
      <BorderlessInput
        ref={bodyRef}
        label={isMindset ? 'Response' : 'Entry'}
        placeholder="Begin anywhere"
        value={body.field.value}
        onChangeText={body.field.onChange}
        autoFocus={!isMindset}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, minHeight: 140 } });
