import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { emailSchema, SESSION_IDLE_TIMEOUT_MS } from '@moonwren/core';
import type { AuthorizedClient } from '@api/client';
import { revokeRefreshToken, verifySignInCode } from '@api/services/signInService';
import type { Platform } from '@platform/types';
import type { SessionState } from '@services/types';
import { clearUserData, openUserSession, type OpenSession } from '@services/userSession';
import { createSerialQueue } from '@sync/concurrency';
import { readValues } from '@sync/storage/format';

const SESSION_STORAGE_NAME = 'session';
const EXPIRED_USER_KEY = 'expiredUser';

const expiredUserSchema = z.object({
  userId: z.string(),
  email: z.string().optional(),
  createdAt: z.string().optional(),
});

export function createSessionStore(
  platform: Platform,
  client: AuthorizedClient,
  getDeviceTimeMs: () => number,
): StoreApi<SessionState> {
  const dependencies = { platform, http: client.http, getDeviceTimeMs };
  const sessionStorage = platform.openStorage(SESSION_STORAGE_NAME);
  const enqueueTransition = createSerialQueue();
  let session: OpenSession | undefined;
  let expiredUser: z.infer<typeof expiredUserSchema> | undefined;
  let activeRestore: Promise<void> | undefined;
  let isForeground = false;

  const store = createStore<SessionState>(() => ({
    status: 'loading',
    restoreSession() {
      activeRestore ??= enqueueTransition(openStoredSession)
        .catch(() => publishStatus('failed'))
        .finally(() => {
          activeRestore = undefined;
        });
      return activeRestore;
    },
    signIn,
    signOut,
    setForeground(value) {
      isForeground = value;
      session?.syncEngine.setForeground(value);
    },
  }));

  function publishStatus(status: SessionState['status']): void {
    store.setState({ status, session, expiredEmail: expiredUser?.email });
  }

  function activateSession(openedSession: OpenSession): void {
    session = openedSession;
    expiredUser = undefined;
    session.syncEngine.setForeground(isForeground);
    session.syncEngine.start(platform.connectivity);
    publishStatus('signedIn');
  }

  async function closeSession(): Promise<void> {
    client.cancelRefresh();
    await session?.close();
    session = undefined;
  }

  async function openStoredSession(): Promise<void> {
    if (session) {
      return;
    }
    const credentials = await client.loadCredentials();
    if (credentials) {
      activateSession(await openUserSession(dependencies, credentials.userId));
    } else {
      [expiredUser] = await readValues(sessionStorage, [EXPIRED_USER_KEY], expiredUserSchema);
      publishStatus('signedOut');
    }
  }

  /**
   * Returns the id under which a server that was restored from a backup can recreate the account.
   * An account older than the idle timeout may have been deleted without this device being told.
   */
  function getPreviousUserId(email: string): string | undefined {
    if (!expiredUser?.createdAt || expiredUser.email !== emailSchema.safeParse(email).data) {
      return undefined;
    }
    const accountAgeMs = getDeviceTimeMs() - Date.parse(expiredUser.createdAt);
    return accountAgeMs < SESSION_IDLE_TIMEOUT_MS ? expiredUser.userId : undefined;
  }

  async function signIn(email: string, code: string): Promise<void> {
    const request = { email, code, previousUserId: getPreviousUserId(email) };
    const { user, accessToken, refreshToken } = await verifySignInCode(client.http, request);
    await enqueueTransition(async () => {
      if (session) {
        await closeSession();
        publishStatus('signedOut');
      }
      // The user record is stored before the credentials, so a restored session always has it.
      const openedSession = await openUserSession(dependencies, user.id, user);
      try {
        await client.saveCredentials({ userId: user.id, accessToken, refreshToken });
      } catch (error) {
        await openedSession.close();
        throw error;
      }
      await sessionStorage.removeMany([EXPIRED_USER_KEY]).catch(noop);
      activateSession(openedSession);
    });
  }

  async function signOut(): Promise<void> {
    const refreshToken = await enqueueTransition(async () => {
      const userId = (session ?? client.getCredentials())?.userId;
      await closeSession();
      const credentials = client.getCredentials();
      try {
        if (userId) {
          await clearUserData(platform, userId);
        }
        await client.clearCredentials();
      } catch (error) {
        publishStatus('failed');
        throw error;
      }
      await sessionStorage.removeMany([EXPIRED_USER_KEY]).catch(noop);
      expiredUser = undefined;
      publishStatus('signedOut');
      return credentials?.refreshToken;
    });
    if (refreshToken) {
      await revokeRefreshToken(client.http, refreshToken).catch(noop);
    }
  }

  /** Keeps the user's storage, and with it the outbox, for their next sign-in. */
  async function expireSession(): Promise<void> {
    if (session === undefined || client.getCredentials()) {
      return;
    }
    const { userId, database } = session;
    const user = database.getRecord('users', userId);
    expiredUser = { userId, email: user?.email, createdAt: user?.createdAt };
    await closeSession();
    await sessionStorage.setMany({ [EXPIRED_USER_KEY]: JSON.stringify(expiredUser) }).catch(noop);
    await client.clearCredentials().catch(noop);
    publishStatus('signedOut');
  }

  client.expiry.subscribe(() => void enqueueTransition(expireSession));
  client.accountDeletion.subscribe(() => void signOut().catch(noop));
  return store;
}
