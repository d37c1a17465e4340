import { AxiosError } from 'axios';
import type { UserSession } from './types';

/** Pushes and pulls to the end. A failure rejects like a request that got no reply. */
export async function requireSync({ syncEngine }: UserSession): Promise<void> {
  if (!(await syncEngine.syncNow())) {
    throw new AxiosError('syncNow did not complete', AxiosError.ERR_NETWORK);
  }
}
