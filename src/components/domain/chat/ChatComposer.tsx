import { useState, type ReactNode } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import type { StoredValueKey } from '@/database/storedValues';
import { useServices } from '@/hooks/useServices';
import { useInitialDraftQuery } from '@/hooks/useStoredValue';
import { chatTextSchema } from '@/rules/concierge/thread';
import type { ChatMessageInput } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { saveStoredValue, updateStoredValue } from '@/store/storedValues';

import { BottomBar } from '../../ui/BottomBar';
import { ErrorText } from '../../ui/ErrorText';
import { MessageInput } from '../../ui/MessageInput';

interface ChatComposerProps {
  /** Names the stored draft, which survives leaving the screen and a restart. */
  draftKey: StoredValueKey<ChatMessageInput>;
  /** A stored draft with the id of one of these was sent just before termination, and is not shown. */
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
  const storedDraft = useInitialDraftQuery(draftKey).draft;
  const [editedDraft, setEditedDraft] = useState<ChatMessageInput | null>();
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState<string>();
  const isStoredDraftSent = sentMessages.some(({ id }) => id === storedDraft?.id);
  const initialDraft = isStoredDraftSent ? null : storedDraft;
  const draft = editedDraft === undefined ? initialDraft : editedDraft;
  const { data: validText, error } = chatTextSchema.safeParse(draft?.text ?? '');

  function changeText(text: string) {
    const newDraft = { id: createUuid(), text };
    setEditedDraft(newDraft);
    setSendError(undefined);
    runSave(saveStoredValue(draftKey, text === '' ? null : newDraft));
  }

  async function sendDraft(input: ChatMessageInput) {
    setIsSending(true);
    try {
      await onSend(input);
      // The field stays editable, and the screen can be reopened, so there may be a newer draft.
      const omitSentDraft = (latest?: ChatMessageInput | null) =>
        latest && latest.id !== input.id ? latest : null;
      setEditedDraft(omitSentDraft);
      runSave(updateStoredValue(draftKey, omitSentDraft));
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
        readOnly={storedDraft === undefined}
        value={draft?.text ?? ''}
        onChangeText={changeText}
        sendLabel="Send"
        canSend={Boolean(validText) && !isSending}
        onSend={() => draft && validText && sendDraft({ id: draft.id, text: validText })}
      />
    </BottomBar>
  );
}
