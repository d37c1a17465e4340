import type { Instant } from '@moonwren/core';

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  price: string;
  trialDays: number;
}

/** The store's view of a subscription. Only the server's check of `receipt` grants premium. */
export interface StoreEntitlement {
  active: boolean;
  inTrial: boolean;
  expiresAt?: Instant;
  receipt?: string;
}

export class BillingError extends Error {
  constructor(readonly code: 'unavailable' | 'cancelled' | 'failed') {
    super(`Billing request ended with code ${code}`);
  }
}

/** Every method may reject with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
