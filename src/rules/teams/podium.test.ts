import { mergeLeaderboardPages, splitPodium } from './podium';

const createRow = (id, rank, total) => ({ member: { id, displayName: id }, rank, total });

test('a member without a score stays off the podium', () => {
  const rows = [createRow('ada', 1, 2), createRow('ben', 2, 0)];

  expect(splitPodium(rows, 'running')).toEqual({ podiumRows: [rows[0]], listRows: [rows[1]] });
});

test('an upcoming challenge lists every member', () => {
  const rows = [createRow('ada', 1, 1)];

  expect(splitPodium(rows, 'upcoming').listRows).toEqual(rows);
});

test('a member on two pages is listed once', () => {
  const pages = [{ rows: [createRow('ada', 50, 2)] }, { rows: [createRow('ada', 51, 2)] }];

  expect(mergeLeaderboardPages(pages)).toHaveLength(1);
});
