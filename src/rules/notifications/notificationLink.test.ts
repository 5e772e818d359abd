import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { parseNotificationLink } from './notificationLink';

const fields = fc.oneof(fc.string(), fc.jsonValue());
const payloads = fc.oneof(
  fc.anything(),
  fc.record({ targetType: fields, targetId: fields, extra: fields }, { requiredKeys: [] }),
);

test('a payload gives a link exactly when it names a target', () => {
  fc.assert(
    fc.property(payloads, (payload) => {
      const { targetType, targetId } = payload ?? {};
      const hasTarget = typeof targetType === 'string' && typeof targetId === 'string';
      expect(parseNotificationLink(payload)).toEqual(hasTarget ? { targetType, targetId } : null);
    }),
    PROPERTY_OPTIONS,
  );
});
