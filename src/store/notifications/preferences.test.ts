import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { selectUser } from '../member/selectors';
import { setKindEnabled } from './preferences';

test('two kinds that are turned off at once both stay off', async () => {
  const { store } = await TestDevice.createSignedIn(await createTestMember());
  const kinds = ['personalRecord', 'workoutMilestone'];

  await Promise.all(kinds.map((kind) => store.dispatch(setKindEnabled(kind, false))));

  expect(selectUser(store.getState()).mutedNotificationKinds).toEqual(
    expect.arrayContaining(kinds),
  );
});
