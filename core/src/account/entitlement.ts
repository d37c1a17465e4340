import type { Instant } from '../time';
import type { Entitlement } from './schemas';

export function isEntitlementActive(
  entitlement: Pick<Entitlement, 'active' | 'expiresAt'> | undefined,
  now: Instant,
): boolean {
  if (!entitlement?.active) {
    return false;
  }
  return entitlement.expiresAt === undefined || Date.parse(entitlement.expiresAt) > Date.parse(now);
}
