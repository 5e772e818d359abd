import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Catalog, Today, User } from '../api/generated';

/** The stored values that screens read synchronously. */
interface MemberState {
  user: User | null;
  catalog: Catalog | null;
  /** The last `GET /today`, which can be for an earlier date. */
  serverToday: Today | null;
}

const initialState: MemberState = { user: null, catalog: null, serverToday: null };

export const memberSlice = createSlice({
  name: 'member',
  initialState,
  reducers: {
    memberDataLoaded(draft, action: PayloadAction<Partial<MemberState>>) {
      const previous = current(draft);
      const next = { ...previous, ...action.payload };
      // The revision rises with every write. Without it, an unchanged profile keeps its identity.
      const user = next.user && { ...next.user, revision: 0 };
      return copyWithStructuralSharing(previous, { ...next, user });
    },
  },
});

export const { memberDataLoaded } = memberSlice.actions;
