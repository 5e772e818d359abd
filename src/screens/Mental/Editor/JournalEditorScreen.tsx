import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import type { ScreenProps } from '@/navigation/routes';
import { useGetInitialDraftQuery } from '@/store/journal/queries';

import { EntryEditor } from './EntryEditor';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>) {
  const query = useGetInitialDraftQuery(route.params);
  const draft = query.currentData;
  // A draft keeps the original on which it is based, so an edit from elsewhere is not overwritten.
  return draft === undefined ? (
    <PendingScreen query={query} />
  ) : (
    <EntryEditor {...(draft ?? route.params)} />
  );
}
