import type { AxiosInstance } from 'axios';
import { SECOND_MS, type TokenPair, type VerifyResponse } from '@moonwren/core';

const REVOKE_TIMEOUT_MS = 5 * SECOND_MS;

export async function requestSignInCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post('/auth/code', { email });
}

export async function verifySignInCode(
  http: AxiosInstance,
  request: { email: string; code: string; previousUserId?: string },
): Promise<VerifyResponse> {
  return (await http.post<VerifyResponse>('/auth/verify', request)).data;
}

export async function refreshTokens(
  http: AxiosInstance,
  refreshToken: string,
  signal: AbortSignal,
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/refresh', { refreshToken }, { signal })).data;
}

export async function revokeRefreshToken(http: AxiosInstance, refreshToken: string): Promise<void> {
  await http.post('/auth/logout', { refreshToken }, { timeout: REVOKE_TIMEOUT_MS });
}
