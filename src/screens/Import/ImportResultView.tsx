import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { CompletionHeader } from '@/components/ui/CompletionHeader';
import { Screen } from '@/components/ui/Screen';
import type { ImportResult } from '@/store/api/generated';

import { ImportedRecords } from './ImportedRecords';
import { ImportStats } from './ImportStats';
import { SkippedRowsGroup } from './SkippedRows';

export function ImportResultView({ result }: { result: ImportResult }) {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button
            label="See your history"
            onPress={() => navigation.dispatch(StackActions.replace('WorkoutHistory'))}
          />
          <Button label="Done" variant="outlined" onPress={navigation.goBack} />
        </>
      }
    >
      <CompletionHeader
        title="History imported"
        subtitle="Your next workout’s hints start from here."
      />
      <ImportStats result={result} />
      <ImportedRecords result={result} />
      {result.skippedRows.length > 0 && <SkippedRowsGroup rows={result.skippedRows} />}
    </Screen>
  );
}
