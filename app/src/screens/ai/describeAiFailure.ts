import { getApiFailure } from '@api/errors';
import type aiStrings from '@i18n/en/ai';
import { i18n } from '@i18n/i18n';

const MESSAGE_KEYS: Partial<Record<string, keyof typeof aiStrings.failure>> = {
  network: 'network',
  model_not_configured: 'noModel',
  model_timeout: 'timeout',
  rate_limited: 'dailyLimit',
  premium_required: 'premium',
  thread_deleted: 'threadDeleted',
};

export function describeAiFailure(error: unknown): string {
  return i18n.t(`failure.${MESSAGE_KEYS[getApiFailure(error).code] ?? 'other'}`, { ns: 'ai' });
}
