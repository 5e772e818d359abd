import { useState } from 'react';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { ErrorText } from '@/components/ui/ErrorText';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StepList } from '@/components/ui/StepList';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import type { ImportFormat } from '@/store/api/generated';
import { isFileTooLarge } from '@/store/imports/imports';
import { ACCENT_SCENES } from '@/theme/scenes';

import { EXPORT_STEPS, FORMAT_LABELS } from './labels';
import { PastImports } from './PastImports';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { documentPicker } = useServices();
  const [format, setFormat] = useState<ImportFormat>('strong');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickFile() {
    setErrorMessage(undefined);
    try {
      const file = await documentPicker.pickDocument();
      if (file && isFileTooLarge(file)) {
        setErrorMessage('That file is over 50 MB. Choose the CSV export instead.');
      } else if (file) {
        navigation.navigate('ImportFile', { file });
      }
    } catch (error) {
      console.error('pickDocument failed', error);
      setErrorMessage('That file couldn’t be opened. Save it to your phone and try again.');
    }
  }

  return (
    <Screen
      header={<OnlineTopBar />}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label="Choose a file" icon="document-outline" onPress={pickFile} />
        </>
      }
    >
      <ScreenTitle
        title="Bring your history"
        description="Your hints and records carry on from where you were. You see a preview first."
      />
      <LandscapeCard scene={ACCENT_SCENES.physical} gap={8}>
        <Text variant="overline" role="heading">
          How to export from
        </Text>
        <SingleChoiceChips
          label="App"
          options={FORMAT_LABELS}
          value={format}
          onChange={setFormat}
        />
        <StepList steps={EXPORT_STEPS[format]} />
      </LandscapeCard>
      <PastImports />
    </Screen>
  );
}
