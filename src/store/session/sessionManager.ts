import { Mutex } from 'async-mutex';

import { deleteDatabase } from '@/database/database';
import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';

import { sendAccountDeletion } from '../account/account';
import { baseApi } from '../api/baseApi';
import type { AuthSession, PasswordConfirmation, Problem } from '../api/generated';
import { toCredentials } from '../api/httpClient';
import { localApi } from '../api/localApi';
import { getMemberDirectory } from '../member/directories';
import { createGuestStore, type GuestStore } from '../store';
import { openMemberSession, type MemberSession } from './memberSession';

/** Why a session ended, other than by the member signing out. */
export type SignOutReason = 'expired' | 'accountDeleted';

export type SessionState =
  | { status: 'restoring' }
  /** The keychain or the database could not be opened. The stored credentials are unchanged. */
  | { status: 'failed' }
  | { status: 'signedOut'; store: GuestStore; reason?: SignOutReason }
  | ({ status: 'signedIn' } & MemberSession);

/** Tracks who is signed in, and with that which Redux store the app renders. */
export class SessionManager {
  private state: SessionState = { status: 'restoring' };
  private readonly listeners = new Set<() => void>();
  private readonly transitionMutex = new Mutex();

  constructor(private readonly services: Services) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session, without a request. */
  restoreSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      try {
        const credentials = await this.services.credentialStore.loadCredentials();
        await (credentials ? this.openSession(credentials) : this.showSignIn());
      } catch (error) {
        console.error('restoreSession failed', error);
        this.setState({ status: 'failed' });
      }
    });
  }

  signIn(authSession: AuthSession): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const credentials = toCredentials(authSession);
      await this.services.credentialStore.saveCredentials(credentials);
      await this.openSession(credentials);
    });
  }

  signOut(reason?: SignOutReason): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const session = this.state;
      if (session.status === 'signedIn') {
        await this.endSession(session, reason);
      }
    });
  }

  deleteAccount(confirmation: PasswordConfirmation): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const session = this.state;
      if (session.status === 'signedIn') {
        await session.store.dispatch(sendAccountDeletion(confirmation));
        await this.endSession(session, 'accountDeleted');
      }
    });
  }

  /** Releases the open session and leaves the member signed in. */
  closeSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const session = this.state;
      this.setState({ status: 'restoring' });
      if (session.status === 'signedIn') {
        await session.close();
        // Cancels the timers that would expire the cached queries.
        session.store.dispatch(baseApi.util.resetApiState());
        session.store.dispatch(localApi.util.resetApiState());
      }
    });
  }

  private async openSession(credentials: StoredCredentials): Promise<void> {
    const handleExpiry = ({ code }: Problem) =>
      void this.signOut(code === 'accountDeleted' ? code : 'expired');
    const session = await openMemberSession(this.services, credentials, handleExpiry);
    this.setState({ status: 'signedIn', ...session });
  }

  /** An expired session keeps its records, because a restored server may have lost them. */
  private async endSession(session: MemberSession, reason?: SignOutReason): Promise<void> {
    this.showSignIn(reason);
    await session.signOut({ keepsSyncedData: reason === 'expired' });
    if (reason === 'accountDeleted') {
      await deleteDatabase(this.services.sqlite, session.userId);
      await this.services.files.deleteDirectory(getMemberDirectory(session.userId));
    }
  }

  private showSignIn(reason?: SignOutReason): void {
    this.setState({ status: 'signedOut', store: createGuestStore(this.services), reason });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
