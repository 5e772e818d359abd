import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { getDraftKey } from '@/database/journal/journalDrafts';
import { useInitialDraftQuery } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';

import { EntryEditor } from './EntryEditor';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>) {
  const query = useInitialDraftQuery(getDraftKey(route.params));
  const { draft } = query;
  // A draft keeps the original on which it is based, so an edit from elsewhere is not overwritten.
  return draft === undefined ? (
    <PendingScreen query={query} />
  ) : (
    <EntryEditor {...(draft ?? route.params)} />
  );
}
