import type { FetchArgs } from '@reduxjs/toolkit/query';

import { getRecordKey } from '@/database/records';
import { applyServerChange } from '@/database/sync/unsyncedRecords';
import type { BillingAccount, PaidTier, PurchaseOutcome } from '@/services/billing';

import type { Purchase, Tier, User } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { publishChanges } from '../sync/publishChanges';

/** When it resolves to `purchased`, the store already holds the new tier. */
export const purchaseTier =
  (tier: PaidTier): AppThunk<Promise<PurchaseOutcome>> =>
  (dispatch, _getState, { services }) =>
    services.billing.purchase(tier, dispatch(createBillingAccount()));

/** Resolves to the restored tier, which is `free` when there was nothing to restore. */
export const restoreTier =
  (): AppThunk<Promise<Tier>> =>
  async (dispatch, _getState, { services }) => {
    const account = dispatch(createBillingAccount());
    await services.billing.restore(account);
    return services.billing.getTier(account);
  };

const createBillingAccount = (): AppThunk<BillingAccount> => (dispatch) => ({
  fetchTier: async () => (await dispatch(requestUser({ url: '/me' }))).tier,
  async redeemReceipt(receipt) {
    const body: Purchase = { receipt };
    await dispatch(requestUser({ method: 'POST', url: '/purchases', body }));
  },
});

/** Sends a request that answers with the user, and stores the answer. */
const requestUser =
  (request: FetchArgs): AppThunk<Promise<User>> =>
  async (dispatch, _getState, { database }) => {
    const { body: user } = await dispatch(sendRequest<User>(request));
    await database.runTransaction((sql) =>
      applyServerChange(sql, getRecordKey('users', user), user, user.revision),
    );
    await dispatch(publishChanges(['users']));
    return user;
  };
