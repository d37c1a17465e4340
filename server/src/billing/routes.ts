import { Router } from 'express';
import { z } from 'zod';
import { getUserId } from '../auth/middleware';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { parseInput, readJsonBody } from '../http/input';
import { redeemPurchase } from './receipts';

const receiptRequestSchema = z.object({ receipt: z.string().min(1) });

export function createBillingRouter({ database, receiptVerifier }: ServerContext): Router {
  return Router().post('/billing/receipt', readJsonBody(), async (request, response) => {
    const { receipt } = parseInput(receiptRequestSchema, request.body);
    const purchase = await receiptVerifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new HttpError(400, 'invalid_receipt', 'receipt failed verification');
    }
    const entitlement = await database.runTransaction((transaction) =>
      redeemPurchase(transaction, getUserId(response), purchase),
    );
    response.json(entitlement);
  });
}
