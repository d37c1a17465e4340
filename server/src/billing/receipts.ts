import type { Entitlement } from '@moonwren/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { purchases } from '../database/tables';
import { HttpError } from '../http/errors';
import { lockUserScope } from '../scopes/scopes';
import { findEntitlement, setEntitlement, type EntitlementTerms } from './entitlements';

export interface VerifiedPurchase extends EntitlementTerms {
  /** The store's id of the subscription, constant across renewals. */
  purchaseId: string;
}

export interface ReceiptVerifier {
  /** Resolves with `undefined` if the store does not recognize `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined>;
}

/** Binds `purchase` to the user. An old receipt never shortens the entitlement. */
export async function redeemPurchase(
  transaction: Transaction,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement> {
  const { orm } = transaction;
  const userScope = await lockUserScope(transaction, userId);
  await orm.insert(purchases).values({ id: purchase.purchaseId, userId }).onConflictDoNothing();
  const [binding] = await orm.select().from(purchases).where(eq(purchases.id, purchase.purchaseId));
  if (binding?.userId !== userId) {
    throw new HttpError(409, 'receipt_in_use', 'receipt was redeemed by another account');
  }
  const current = await findEntitlement(orm, userId);
  const isCurrentLonger = current && Date.parse(current.expiresAt) > Date.parse(purchase.expiresAt);
  return setEntitlement(userScope, isCurrentLonger ? current : purchase);
}
