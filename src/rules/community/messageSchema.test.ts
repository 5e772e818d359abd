import { messageSchema } from './messageSchema';

test('counts an emoji as one character', () => {
  expect(messageSchema.safeParse({ body: '💪'.repeat(1_000) }).success).toBe(true);
});

test('rejects 1,001 characters', () => {
  expect(messageSchema.safeParse({ body: 'a'.repeat(1_001) }).success).toBe(false);
});

test('rejects white space alone', () => {
  expect(messageSchema.safeParse({ body: ' \n ' }).success).toBe(false);
});
