import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { DraftGroup } from '@/screens/Mental/Home/DraftGroup';
import { selectCatalog } from '@/store/member/selectors';

import { PracticeResultScreen } from './PracticeResultScreen';

function ScreenWithDrafts(props) {
  return (
    <>
      <PracticeResultScreen {...props} />
      <DraftGroup />
    </>
  );
}

test('a reflection’s unsaved answer is listed among the journal drafts', async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  const { audioSessions } = selectCatalog(device.store.getState());
  const params = { track: audioSessions.find(({ kind }) => kind === 'reflection'), playedSec: 0 };
  await renderScreen('PracticeResult', ScreenWithDrafts, { device, params });

  await userEvent.paste(screen.getByLabelText('Your answer'), 'Clear head');

  expect(await screen.findByRole('button', { name: /Clear head/ })).toBeOnTheScreen();
});
