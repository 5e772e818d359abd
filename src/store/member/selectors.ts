import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getTimeOfDay } from '@/rules/timeOfDay';
import { createLocalTimestamp } from '@/rules/timeZone';

import type { Feature } from '../api/generated';
import type { RootState } from '../rootReducer';
import { selectNowMs } from './deviceSlice';

/** True once the first sync has finished. Member screens render only after that. */
export const selectIsMemberLoaded = ({ member }: RootState) =>
  member.user !== null && member.catalog !== null && member.serverToday !== null;

export const selectUser = (state: RootState) => requireLoaded(state.member.user, 'user');

export const selectCatalog = (state: RootState) => requireLoaded(state.member.catalog, 'catalog');

export const selectServerToday = (state: RootState) =>
  requireLoaded(state.member.serverToday, 'serverToday');

/** The member's current date, which rolls over at midnight without a request. */
export const selectLocalDate = createSelector(
  [selectUser, selectNowMs],
  (user, nowMs) => createLocalTimestamp(user, new Date(nowMs)).localDate,
  { memoize: lruMemoize },
);

export const selectTimeOfDay = (state: RootState) => getTimeOfDay(selectNowMs(state));

export const selectHasFeature = (state: RootState, feature: Feature) =>
  selectCatalog(state).entitlements.some(
    (entitlement) =>
      entitlement.feature === feature && entitlement.tiers.includes(selectUser(state).tier),
  );

function requireLoaded<Value>(value: Value | null, name: string): Value {
  if (value === null) {
    throw new Error(`member.${name} was read before the first sync finished`);
  }
  return value;
}
