import { createAccountRouter } from '../accounts/routes';
import { createAiRouter } from '../ai/routes';
import { createAuthRouter } from '../auth/routes';
import { createBillingRouter } from '../billing/routes';
import { createHealthRouter } from '../health/routes';
import { createPhotosRouter } from '../photos/routes';
import { createSharingRouter } from '../sharing/routes';
import { createSyncRouter } from '../sync/routes';

export const PUBLIC_ROUTERS = [createHealthRouter, createAuthRouter];

/** Mounted at the root behind the bearer check; their handlers call `getUserId`. */
export const AUTHENTICATED_ROUTERS = [
  createSyncRouter,
  createSharingRouter,
  createPhotosRouter,
  createBillingRouter,
  createAiRouter,
  createAccountRouter,
];
