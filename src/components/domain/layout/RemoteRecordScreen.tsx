import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { getRejection } from '@/store/api/problems';

import { PendingScreen } from './PendingScreen';

interface RemoteRecordScreenProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** Shown when the server no longer offers the record. */
  missing: { title: string; message: string };
  children: (data: Data) => ReactNode;
}

/** Renders the screen of one server record, and hides it as soon as the server rejects the request. */
export function RemoteRecordScreen<Data>({
  query,
  missing,
  children,
}: RemoteRecordScreenProps<Data>) {
  const navigation = useNavigation();
  if (getRejection(query.error)) {
    return (
      <Screen header={<TopBar />}>
        <EmptyView {...missing} action={<Button label="Go back" onPress={navigation.goBack} />} />
      </Screen>
    );
  }
  return query.currentData ? children(query.currentData) : <PendingScreen query={query} />;
}
