import { renderScreen } from '@testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { Text } from './Text';
import { TopBar } from './TopBar';

test('text grows less in the top bar than below it', async () => {
  await renderScreen('Tabs', () => (
    <>
      <TopBar actions={<Text>Create account</Text>} />
      <Text>Welcome</Text>
    </>
  ));

  expect(screen.getByText('Create account')).toHaveProp('maxFontSizeMultiplier', 1.3);
  expect(screen.getByText('Welcome')).toHaveProp('maxFontSizeMultiplier', 2);
});
