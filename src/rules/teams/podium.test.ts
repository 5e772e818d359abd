import { mergeLeaderboardPages, splitNameLines, splitPodium } from './podium';

const createRow = (id, rank, total) => ({ member: { id, displayName: id }, rank, total });

test('a member without a score stays off the podium', () => {
  const rows = [createRow('ada', 1, 2), createRow('ben', 2, 0)];

  expect(splitPodium(rows, 'running')).toEqual({
    podiumRows: [rows[0], undefined, undefined],
    listRows: [rows[1]],
  });
});

test('an upcoming challenge lists every member', () => {
  const rows = [createRow('ada', 1, 1)];

  expect(splitPodium(rows, 'upcoming').listRows).toEqual(rows);
});

test('a member on two pages is listed once', () => {
  const pages = [{ rows: [createRow('ada', 50, 2)] }, { rows: [createRow('ada', 51, 2)] }];

  expect(mergeLeaderboardPages(pages)).toHaveLength(1);
});

test('a hidden leader leaves the first position vacant', () => {
  const rows = [createRow('ben', 2, 3), createRow('cleo', 3, 2), createRow('dev', 4, 1)];

  expect(splitPodium(rows, 'running')).toEqual({
    podiumRows: [undefined, rows[0], rows[1]],
    listRows: [rows[2]],
  });
});

test.each([
  ['Maximiliana', ['Maximiliana']],
  ['Anneliese de Vries', ['Anneliese', 'de Vries']],
  ['Jo Featherstonehaugh', ['Jo', 'F.']],
])('%s is split between words only', (displayName, expected) => {
  expect(splitNameLines(displayName)).toEqual(expected);
});
