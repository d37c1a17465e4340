import { addMilliseconds, DAY_MS, isEntitlementActive, type Entitlement } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { getApiFailure } from '@api/errors';
import { submitReceipt } from '@api/services/billingService';
import { BillingError, type StoreEntitlement } from '@platform/billing';
import type { Unsubscribe } from '@platform/types';
import { getCurrentInstant } from '@store/clock';
import type { LocalDatabase } from '@sync/types';
import { requireSync } from './requireSync';
import type { AppServices, UserSession } from './types';

/** The device preference that holds a `PurchaseStage` until the server has judged the receipt. */
export const PURCHASE_STAGE_KEY = 'purchaseStage';
export type PurchaseStage = 'started' | 'paid';

/** Stores renew a subscription up to this long before it expires. */
const RENEWAL_LEAD_MS = DAY_MS;

type ReceiptOutcome = 'granted' | 'unsent' | 'not_found' | 'invalid_receipt' | 'receipt_in_use';
export type PurchaseOutcome = ReceiptOutcome | BillingError['code'];

export function readEntitlement(database: LocalDatabase): Entitlement | undefined {
  return database.queryRecords('entitlements')[0];
}

function getStage({ devicePreferences }: UserSession) {
  return devicePreferences.getState().values[PURCHASE_STAGE_KEY] as PurchaseStage | undefined;
}

function setStage({ devicePreferences }: UserSession, stage: PurchaseStage | undefined): void {
  devicePreferences.getState().setValue(PURCHASE_STAGE_KEY, stage);
}

async function deliverReceipt(
  { api }: AppServices,
  session: UserSession,
  receipt: string,
): Promise<ReceiptOutcome> {
  let outcome: ReceiptOutcome = 'granted';
  try {
    await submitReceipt(api.http, receipt);
    await requireSync(session);
  } catch (error) {
    const { code } = getApiFailure(error);
    outcome = code === 'invalid_receipt' || code === 'receipt_in_use' ? code : 'unsent';
  }
  setStage(session, outcome === 'unsent' ? 'paid' : undefined);
  return outcome;
}

/** Runs a purchase or restore in the store, then sends its receipt to the server. Never rejects. */
export async function completePurchase(
  services: AppServices,
  session: UserSession,
  requestEntitlement: () => Promise<StoreEntitlement>,
): Promise<PurchaseOutcome> {
  const previousStage = getStage(session);
  // The app can be killed while the store's sheet is open.
  setStage(session, previousStage ?? 'started');
  try {
    const { active, receipt } = await requestEntitlement();
    if (active && receipt !== undefined) {
      return await deliverReceipt(services, session, receipt);
    }
    setStage(session, undefined);
    return 'not_found';
  } catch (error) {
    setStage(session, previousStage);
    return error instanceof BillingError ? error.code : 'failed';
  }
}

/** A user with neither a purchase nor an entitlement never claims the store account's subscription. */
function isReceiptExpected(session: UserSession): boolean {
  const entitlement = readEntitlement(session.database);
  const renewalTime = addMilliseconds(getCurrentInstant(), RENEWAL_LEAD_MS);
  const isRenewalDue = entitlement !== undefined && !isEntitlementActive(entitlement, renewalTime);
  return isRenewalDue || getStage(session) !== undefined;
}

/** After each completed pull, sends the receipt of an unsent purchase or of a renewal. */
export function startReceiptDelivery(services: AppServices, session: UserSession): Unsubscribe {
  let lastCheckedAt: string | undefined;
  let judgedEntitlement: StoreEntitlement | undefined;
  let activeCheck: Promise<void> | undefined;

  async function checkStore(): Promise<void> {
    const entitlement = await services.platform.billing.getEntitlement();
    const { active, receipt, expiresAt } = entitlement;
    const isJudged =
      receipt === judgedEntitlement?.receipt && expiresAt === judgedEntitlement?.expiresAt;
    const isSignedIn = services.sessionStore.getState().session === session;
    if (active && receipt !== undefined && !isJudged && isSignedIn) {
      const outcome = await deliverReceipt(services, session, receipt);
      judgedEntitlement = outcome === 'unsent' ? undefined : entitlement;
    }
  }

  function handleSyncStatus(): void {
    const { lastSyncedAt } = session.syncEngine.getStatus();
    if (lastSyncedAt !== lastCheckedAt && isReceiptExpected(session)) {
      activeCheck ??= checkStore()
        .catch(noop)
        .finally(() => {
          activeCheck = undefined;
        });
    }
    lastCheckedAt = lastSyncedAt;
  }

  handleSyncStatus();
  return session.syncEngine.subscribe(handleSyncStatus);
}
