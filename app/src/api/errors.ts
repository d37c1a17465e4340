import { isAxiosError } from 'axios';
import type { ApiError } from '@moonwren/core';

export interface ApiFailure {
  status?: number;
  /** The server's error code, `network` if there was no reply, otherwise `unknown`. */
  code: string;
}

export function getApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<{ error?: ApiError } | null>(error)) {
    return { code: 'unknown' };
  }
  if (error.response === undefined) {
    return { code: 'network' };
  }
  return { status: error.response.status, code: error.response.data?.error?.code ?? 'unknown' };
}
