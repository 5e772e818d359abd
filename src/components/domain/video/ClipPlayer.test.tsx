import { renderNavigator } from '@testing/renderScreen';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { ClipPlayer } from './ClipPlayer';

function RenewingPlayer() {
  const [uri, setUri] = useState('expired.mp4');
  return <ClipPlayer uri={uri} onReload={async () => setUri('renewed.mp4')} />;
}

test('retrying a failed video plays its renewed URL', async () => {
  await renderNavigator(<RenewingPlayer />);

  fireEvent(screen.getByTestId('videoPlayer'), 'error');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('videoPlayer')).toHaveProp('initialUri', 'renewed.mp4');
});
