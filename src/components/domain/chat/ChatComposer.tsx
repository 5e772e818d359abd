import { useRef, useState, type ReactNode } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import type { StoredValueKey } from '@/database/storedValues';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { chatTextSchema } from '@/rules/concierge/thread';
import type { ChatMessageInput } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { saveStoredValue } from '@/store/storedValues';

import { BottomBar } from '../../ui/BottomBar';
import { ErrorText } from '../../ui/ErrorText';
import { MessageInput } from '../../ui/MessageInput';

interface ChatComposerProps {
  /** Names the stored draft, which survives leaving the screen and a restart. */
  draftKey: StoredValueKey<ChatMessageInput>;
  /** A stored draft with the id of one of these was sent just before the app ended, and is not shown. */
  sentMessages?: ChatMessageInput[];
  placeholder: string;
  /** When it rejects, the text stays, and sending it unchanged repeats the id. */
  onSend: (input: ChatMessageInput) => Promise<unknown>;
  /** Shown above the field while it is empty. */
  suggestions?: ReactNode;
}

export function ChatComposer({
  draftKey,
  sentMessages = [],
  placeholder,
  onSend,
  suggestions,
}: ChatComposerProps) {
  const { createUuid } = useServices();
  const { runSave } = useSave();
  const storedDraft = useStoredValue(draftKey);
  const [editedDraft, setEditedDraft] = useState<ChatMessageInput>();
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState<string>();
  const editCountRef = useRef(0);
  const isStoredDraftSent = sentMessages.some(({ id }) => id === storedDraft?.id);
  const draft = editedDraft ?? (isStoredDraftSent ? null : storedDraft);
  const { data: validText, error } = chatTextSchema.safeParse(draft?.text ?? '');

  function changeText(text: string) {
    const newDraft = { id: createUuid(), text };
    editCountRef.current += 1;
    setEditedDraft(newDraft);
    setSendError(undefined);
    runSave(saveStoredValue(draftKey, text === '' ? null : newDraft));
  }

  async function sendDraft(input: ChatMessageInput) {
    const editCount = editCountRef.current;
    setIsSending(true);
    try {
      await onSend(input);
      // The field stays editable, which keeps the keyboard open, so it may hold newer text.
      if (editCountRef.current === editCount) {
        changeText('');
      }
    } catch (cause) {
      setSendError(`Not sent. ${describeError(cause)}`);
    }
    setIsSending(false);
  }

  return (
    <BottomBar>
      {!draft?.text && suggestions}
      <ErrorText message={error?.issues[0]?.message ?? sendError} />
      <MessageInput
        label="Message"
        placeholder={placeholder}
        value={draft?.text ?? ''}
        onChangeText={changeText}
        sendLabel="Send"
        canSend={Boolean(validText) && !isSending}
        onSend={() => draft && validText && sendDraft({ id: draft.id, text: validText })}
      />
    </BottomBar>
  );
}
