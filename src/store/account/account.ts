import { generatedApi, type PasswordConfirmation } from '../api/generated';
import { getProblem } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/synchronize';
import { disconnectHealthStore } from '../wearables/healthStore';
import { refreshProviderLinks } from '../wearables/providerLinks';

export const { useChangePasswordMutation } = generatedApi;

const isAccountDeleted = (error: unknown) => getProblem(error)?.code === 'accountDeleted';

/** Resolves once the server has deleted the account. `SessionManager.deleteAccount` calls it. */
export const sendAccountDeletion =
  (body: PasswordConfirmation): AppThunk =>
  async (dispatch) => {
    const checkSession = () => dispatch(sendRequest({ url: '/me' }));
    try {
      await dispatch(sendRequest({ method: 'POST', url: '/me/deletion', body }));
    } catch (error) {
      // The deletion can have succeeded with only its response lost.
      const isDeleted =
        !getProblem(error) && (await checkSession().then(() => false, isAccountDeleted));
      if (!isDeleted) {
        throw error;
      }
    }
  };

/** The server revokes the provider links, so the phone's health store is disconnected to match. */
export const deleteRecoveryData = (): AppThunk => async (dispatch) => {
  await dispatch(sendRequest({ method: 'DELETE', url: '/recovery-data' }));
  await dispatch(disconnectHealthStore());
  await Promise.all([dispatch(requestSync()), dispatch(refreshProviderLinks())]);
};
