import { buildThread } from './thread';

const createMessage = (id, createdAt = '2026-03-10T12:00') => ({ id, text: id, createdAt });
const listIds = (items) => items.map(({ message }) => message.id);

test('queued messages follow the stored ones, newest first', () => {
  const items = buildThread(
    [createMessage('b'), createMessage('a')],
    [createMessage('c'), createMessage('d')],
  );

  expect(listIds(items)).toEqual(['d', 'c', 'b', 'a']);
});

test('a queued message that the server has stored shows once', () => {
  expect(listIds(buildThread([createMessage('a')], [createMessage('a')]))).toEqual(['a']);
});

test('only the first message of each date has a startedDate', () => {
  const items = buildThread([
    createMessage('c', '2026-03-10T09:00'),
    createMessage('b', '2026-03-10T00:05'),
    createMessage('a', '2026-03-09T23:55'),
  ]);

  expect(items.map(({ startedDate }) => startedDate)).toEqual([
    undefined,
    '2026-03-10',
    '2026-03-09',
  ]);
});
