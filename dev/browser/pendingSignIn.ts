import type { VerifyResponse } from '@moonwren/core';
import type { Platform } from '@platform/types';
import { getAppServices } from '@services/appServices';
import { openUserSession } from '@services/userSession';
import { PENDING_SIGN_IN_KEY } from './protocol';

/** Stores the user record and credentials that the dev panel or a test left, as a sign-in does. */
export async function completePendingSignIn(platform: Platform): Promise<void> {
  const json = localStorage.getItem(PENDING_SIGN_IN_KEY);
  if (json === null) {
    return;
  }
  localStorage.removeItem(PENDING_SIGN_IN_KEY);
  const { user, ...tokens }: VerifyResponse = JSON.parse(json);
  const { http } = getAppServices(platform).api;
  const session = await openUserSession(
    { platform, http, getDeviceTimeMs: Date.now },
    user.id,
    user,
  );
  await session.close();
  await platform.credentials.save({ userId: user.id, ...tokens });
}
