import { BillingError, type Billing } from '../billing';

const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));

/** The billing of a build that is connected to no app store. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
