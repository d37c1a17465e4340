import type { Unsubscribe } from '@platform/types';
import type { AppServices, UserSession } from '../types';

export function startPhotoTransfers(_services: AppServices, _session: UserSession): Unsubscribe {
  return () => undefined;
}
