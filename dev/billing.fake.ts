import {
  addMilliseconds,
  createRecordId,
  DAY_MS,
  idSchema,
  instantSchema,
  toInstant,
  type Instant,
} from '@moonwren/core';
import {
  BillingError,
  type Billing,
  type BillingPlan,
  type StoreEntitlement,
} from '@moonwren/app/src/platform/billing';
import type { KeyValueStorage } from '@moonwren/app/src/platform/types';
import { z } from 'zod';

const TRIAL_DAYS = 7;
const PERIOD_DAYS = { month: 30, year: 365 };
const RECEIPT_KEY = 'fakeBillingReceipt';
const RECEIPT_PREFIX = 'fake-receipt';
const RECEIPT_SEPARATOR = '/';

const PLANS: BillingPlan[] = [
  { id: 'yearly', period: 'year', price: '$39.99', trialDays: TRIAL_DAYS },
  { id: 'monthly', period: 'month', price: '$4.99', trialDays: TRIAL_DAYS },
];

const receiptSchema = z.tuple([
  z.literal(RECEIPT_PREFIX),
  idSchema,
  z.enum(['month', 'year']),
  instantSchema,
]);

export type BillingOutcome = 'succeed' | 'fail' | 'cancel';

interface FakeBillingOptions {
  /** Keeps the purchase, so that Restore works after a restart. */
  storage: KeyValueStorage;
  getOutcome?: () => BillingOutcome;
  getNow?: () => Instant;
}

/** A fake subscription is a trial followed by one paid period; it does not renew. */
export function readFakeReceipt(receipt: string, now: Instant) {
  const result = receiptSchema.safeParse(receipt.split(RECEIPT_SEPARATOR));
  if (!result.success) {
    return undefined;
  }
  const [, purchaseId, period, purchasedAt] = result.data;
  const trialEnd = addMilliseconds(purchasedAt, TRIAL_DAYS * DAY_MS);
  const inTrial = now < trialEnd;
  const expiresAt = inTrial ? trialEnd : addMilliseconds(trialEnd, PERIOD_DAYS[period] * DAY_MS);
  return { purchaseId, inTrial, expiresAt };
}

export function createFakeBilling({
  storage,
  getOutcome = () => 'succeed',
  getNow = () => toInstant(Date.now()),
}: FakeBillingOptions): Billing {
  function requireSuccess(): void {
    const outcome = getOutcome();
    if (outcome !== 'succeed') {
      throw new BillingError(outcome === 'cancel' ? 'cancelled' : 'failed');
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const receipt = (await storage.getMany([RECEIPT_KEY]))[RECEIPT_KEY] ?? '';
    const purchase = readFakeReceipt(receipt, getNow());
    if (!purchase) {
      return { active: false, inTrial: false };
    }
    const { inTrial, expiresAt } = purchase;
    return { active: getNow() < expiresAt, inTrial, expiresAt, receipt };
  }

  return {
    getEntitlement,
    getPlans: async () => PLANS,
    async purchase(planId) {
      requireSuccess();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) {
        throw new BillingError('failed');
      }
      const receiptParts = [RECEIPT_PREFIX, createRecordId(), plan.period, getNow()];
      await storage.setMany({ [RECEIPT_KEY]: receiptParts.join(RECEIPT_SEPARATOR) });
      return getEntitlement();
    },
    async restore() {
      requireSuccess();
      return getEntitlement();
    },
  };
}
