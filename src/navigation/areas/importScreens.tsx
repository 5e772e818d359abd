import { ImportFileScreen } from '@/screens/Import/ImportFileScreen';
import { ImportScreen } from '@/screens/Import/ImportScreen';
import { SkippedRowsScreen } from '@/screens/Import/SkippedRows';
import type { PickedDocument } from '@/services/documentPicker';
import type { SkippedRow } from '@/store/api/generated';

import { createScreenLayout, Stack } from '../Stack';

export type ImportRoutes = {
  Import: undefined;
  ImportFile: { file: PickedDocument };
  SkippedRows: { rows: SkippedRow[] };
};

export const importScreens = (
  <Stack.Group screenLayout={createScreenLayout('physical')}>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportFile" component={ImportFileScreen} />
    <Stack.Screen name="SkippedRows" component={SkippedRowsScreen} />
  </Stack.Group>
);
