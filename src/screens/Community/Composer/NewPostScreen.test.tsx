import { renderScreen } from '@testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { NewPostScreen } from './NewPostScreen';

test('an empty post is explained beside the field', async () => {
  await renderScreen('NewPost', NewPostScreen, { params: {} });

  await userEvent.press(screen.getByRole('button', { name: 'Post' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Write a few words first');
});
