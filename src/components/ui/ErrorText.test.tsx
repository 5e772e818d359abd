import { renderNavigator } from '@testing/renderScreen';
import { AccessibilityInfo } from 'react-native';

import { ErrorText } from './ErrorText';

test('a screen reader announces the message', async () => {
  await renderNavigator(<ErrorText message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
