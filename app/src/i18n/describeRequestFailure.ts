import { HttpStatusCode } from 'axios';
import { getApiFailure } from '@api/errors';
import { i18n } from './i18n';

/** Returns the user's message for a failed request; `messagesByStatus` overrides the defaults. */
export function describeRequestFailure(
  error: unknown,
  messagesByStatus: Partial<Record<number, string>> = {},
): string {
  const { status, code } = getApiFailure(error);
  if (status === undefined) {
    return i18n.t(code === 'network' ? 'requestFailed.network' : 'requestFailed.other');
  }
  return (
    messagesByStatus[status] ??
    i18n.t(
      status === HttpStatusCode.TooManyRequests
        ? 'requestFailed.rateLimited'
        : 'requestFailed.other',
    )
  );
}
