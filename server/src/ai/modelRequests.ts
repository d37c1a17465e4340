import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { LanguageModelError, type LanguageModel } from './languageModel';

export interface AiContext extends ServerContext {
  languageModel: LanguageModel;
}

export function requireLanguageModel({ languageModel, ...context }: ServerContext): AiContext {
  if (!languageModel) {
    throw new HttpError(503, 'model_not_configured', 'LLM_BASE_URL is not set');
  }
  return { ...context, languageModel };
}

/** Counts `operation` against the user's daily limit, unless the model fails. */
export async function runWithQuota<Result>(
  { rateLimiter, logger }: AiContext,
  userId: string,
  operation: (refundQuota: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const quota = { dailyAiRequestsPerUser: userId };
  const refundQuota = () => rateLimiter.refundQuota(quota);
  await rateLimiter.consumeQuota(quota);
  try {
    return await operation(refundQuota);
  } catch (error) {
    if (!(error instanceof LanguageModelError)) {
      throw error;
    }
    const { reason, httpStatus, message } = error;
    logger.warn({ reason, httpStatus }, 'Language model request failed');
    await refundQuota();
    throw reason === 'timeout'
      ? new HttpError(504, 'model_timeout', message)
      : new HttpError(502, 'model_failed', message);
  }
}

/** Returns a function whose concurrent calls with equal `keyParts` share one `operation`. */
export function createRequestCoalescer<Result>() {
  const pendingResults = new Map<string, Promise<Result>>();
  return (keyParts: readonly string[], operation: () => Promise<Result>): Promise<Result> => {
    const key = JSON.stringify(keyParts);
    const result = pendingResults.get(key) ?? operation().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
