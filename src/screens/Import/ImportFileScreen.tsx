import { useState } from 'react';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/rules/format';
import type { ImportResult } from '@/store/api/generated';
import { importWorkouts } from '@/store/imports/imports';

import { ImportPreview } from './ImportPreview';
import { ImportProblemView } from './ImportProblemView';
import { ImportProgressView } from './ImportProgressView';
import { ImportResultView } from './ImportResultView';
import { useImportPreview } from './useImportPreview';

/** Takes one picked file from its preview to the finished import. */
export function ImportFileScreen({ navigation, route }: ScreenProps<'ImportFile'>) {
  const { file } = route.params;
  const { preview, error, isFetching, fraction, options, changeOptions } = useImportPreview(file);
  const { runThunk, isPending, errorMessage } = useRequest();
  const [importFraction, setImportFraction] = useState(0);
  const [result, setResult] = useState<ImportResult>();

  if (result) {
    return <ImportResultView result={result} />;
  }
  if (isPending) {
    return (
      <ImportProgressView file={file} fraction={importFraction} task="Adding to your history" />
    );
  }
  if (error) {
    return <ImportProblemView error={error} onRetry={changeOptions} />;
  }
  if (!preview) {
    return <ImportProgressView file={file} fraction={fraction} task="Reading your file" />;
  }
  const isUnitMissing = preview.needsWeightUnit && !options.weightUnit;
  const footer =
    preview.workoutCount === 0 ? (
      <Button label="Choose another file" onPress={navigation.goBack} />
    ) : (
      <>
        <ErrorText message={errorMessage} />
        {isUnitMissing && (
          <Text variant="caption" isCentered>
            Choose kilograms or pounds first.
          </Text>
        )}
        <Button
          label={`Import ${formatCount(preview.workoutCount, 'workout')}`}
          isBusy={isFetching}
          isDisabled={isUnitMissing}
          onPress={() =>
            runThunk(importWorkouts({ file, options, onProgress: setImportFraction }), setResult)
          }
        />
      </>
    );
  return (
    <Screen header={<OnlineTopBar />} footer={footer}>
      <ImportPreview preview={preview} options={options} onChange={changeOptions} />
    </Screen>
  );
}
