import {
  buildTimeline,
  findLatestPair,
  findPairWith,
  listAlternatives,
  sortPhotos,
} from './timeline';

const createPhoto = (takenOn, pose = 'front') => ({ id: `${takenOn}/${pose}`, takenOn, pose });

const FRONT_PHOTOS = ['2027-01-20', '2027-01-10', '2027-01-05', '2027-01-01', '2026-01-31'].map(
  (date) => createPhoto(date),
);
const [latest, second, third, fourth, earliest] = FRONT_PHOTOS;

test('each month has a heading and rows of up to three photos', () => {
  expect(buildTimeline(FRONT_PHOTOS)).toMatchObject([
    { type: 'month', date: '2027-01-01', photoCount: 4 },
    { type: 'row', photos: [latest, second, third] },
    { type: 'row', photos: [fourth] },
    { type: 'month', date: '2026-01-01', photoCount: 1 },
    { type: 'row', photos: [earliest] },
  ]);
});

test('the photos of one date run front, side, back', () => {
  const [back, side] = ['back', 'side'].map((pose) => createPhoto(latest.takenOn, pose));

  expect(sortPhotos([earliest, back, side, latest])).toEqual([latest, side, back, earliest]);
});

test('the latest pair skips a pose that has one photo', () => {
  const photos = [createPhoto('2027-02-01', 'side'), ...FRONT_PHOTOS];

  expect(findLatestPair(photos)).toEqual({ before: earliest, after: latest });
});

test('two poses make no pair', () => {
  expect(findLatestPair([createPhoto('2027-02-01', 'side'), latest])).toBeUndefined();
});

test('the earliest photo is paired with the latest', () => {
  expect(findPairWith(FRONT_PHOTOS, earliest)).toEqual({ before: earliest, after: latest });
});

test.each([
  ['before', [earliest, fourth, third]],
  ['after', [latest, second, third]],
])('the alternatives for %s keep the pair in order', (side, expected) => {
  expect(listAlternatives(FRONT_PHOTOS, { before: fourth, after: second }, side)).toEqual(expected);
});
