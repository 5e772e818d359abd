import sessions from '../../../../../server/content/audio-sessions.json';
import { getCoverScene } from './index';

test('every title and the timer have a cover of their own', () => {
  const trackIds = [...sessions.map((session) => session.id), 'timer-5'];

  expect(new Set(trackIds.map((id) => getCoverScene(id))).size).toBe(trackIds.length);
});
