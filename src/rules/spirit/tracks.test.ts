import sessions from '../../../server/content/audio-sessions.json';
import { getFeaturedSession } from './tracks';

const localDate = '2027-01-08';

describe.each(['morning', 'afternoon', 'evening'])('in the %s', (timeOfDay) => {
  test('a free member is offered a free title', () => {
    const actual = getFeaturedSession(sessions, { hasFullLibrary: false, timeOfDay, localDate });

    expect(actual).toMatchObject({ isFree: true });
  });

  test('the full library offers a title for that time', () => {
    const actual = getFeaturedSession(sessions, { hasFullLibrary: true, timeOfDay, localDate });

    expect(actual).toMatchObject({ timeOfDay });
  });
});
