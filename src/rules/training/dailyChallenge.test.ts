import { selectDailyChallenge } from './dailyChallenge';
import { ALL_BODY_PARTS, CHALLENGES } from './testing/fixtures';

const UNRESTRICTED = { injuries: [], equipment: ['band'] };
const SAMPLE_CHALLENGES = ['wrist', 'hip', 'knee'].map((part) => ({
  id: part,
  standard: { loadsParts: [part, 'ankle'], equipment: ['band'] },
  gentle: { loadsParts: [part], equipment: [] },
}));

test('selects the challenge at the day number modulo the length', () => {
  expect(selectDailyChallenge(SAMPLE_CHALLENGES, 7, UNRESTRICTED)).toEqual({
    challenge: SAMPLE_CHALLENGES[1],
    eligibleVariants: ['standard', 'gentle'],
  });
});

test.each([{ injuries: ['ankle'] }, { equipment: [] }])(
  'offers only the gentle variant with %j',
  (overrides) => {
    const { eligibleVariants } = selectDailyChallenge(SAMPLE_CHALLENGES, 0, {
      ...UNRESTRICTED,
      ...overrides,
    });
    expect(eligibleVariants).toEqual(['gentle']);
  },
);

test('wraps to the next challenge when neither variant is eligible', () => {
  const { challenge } = selectDailyChallenge(SAMPLE_CHALLENGES, 2, {
    ...UNRESTRICTED,
    injuries: ['knee'],
  });
  expect(challenge).toBe(SAMPLE_CHALLENGES[0]);
});

test('finds a catalog challenge with every injury and no equipment', () => {
  const selection = selectDailyChallenge(CHALLENGES, 0, {
    injuries: ALL_BODY_PARTS,
    equipment: [],
  });
  expect(selection.challenge.gentle.loadsParts).toEqual([]);
});

test('returns undefined for an empty list', () => {
  expect(selectDailyChallenge([], 5, UNRESTRICTED)).toBeUndefined();
});
