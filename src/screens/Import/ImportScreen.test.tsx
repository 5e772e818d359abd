import { createDataFile } from '@testing/FakeFiles';
import { renderScreen } from '@testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { ImportScreen } from './ImportScreen';

test('a file over 50 MB is rejected before any upload', async () => {
  const services = await renderScreen('Import', ImportScreen);
  services.documentPicker.document = {
    ...createDataFile('', 'text/csv'),
    name: 'backup.zip',
    sizeBytes: 51 * 2 ** 20,
  };

  await userEvent.press(screen.getByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText(/^That file is over 50 MB/)).toBeOnTheScreen();
});

test('each app has its own export steps', async () => {
  await renderScreen('Import', ImportScreen);

  await userEvent.press(screen.getByRole('radio', { name: 'FitNotes' }));

  expect(screen.getByText(/Spreadsheet Export/)).toBeOnTheScreen();
});
