import { SECOND_MS } from '@moonwren/core';
import { compact, noop, withTimeout } from 'es-toolkit';
import { useServices, useSession } from '@hooks/useServices';
import { i18n } from '@i18n/i18n';
import { countPendingPhotoUploads } from '@services/photos/photoTransfers';
import type { AppServices, UserSession } from '@services/types';
import { requestConfirmation, type Confirmation } from '@store/confirmationStore';

const FINAL_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

const t = i18n.getFixedT(null, 'settings', 'signOut');

async function listUnsentWarnings(services: AppServices, session: UserSession): Promise<string[]> {
  const { database, syncEngine } = session;
  if (database.getStatus().pendingCount > 0) {
    await withTimeout(() => syncEngine.syncNow(), FINAL_SYNC_TIMEOUT_MS).catch(noop);
  }
  const { pendingCount, rejectedChanges, hasUnreadableChanges } = database.getStatus();
  const changeCount = pendingCount + rejectedChanges.length;
  const photoCount = await countPendingPhotoUploads(services, session);
  return compact([
    changeCount > 0 && t('unsentChanges', { count: changeCount }),
    photoCount > 0 && t('unsentPhotos', { count: photoCount }),
    hasUnreadableChanges && t('unreadable'),
  ]);
}

function createConfirmation(warnings: string[]): Confirmation {
  return warnings.length === 0
    ? { title: t('title'), message: t('message'), confirmLabel: t('action') }
    : {
        title: t('unsentTitle'),
        message: [...warnings, t('unsentAdvice')].join(' '),
        confirmLabel: t('confirmUnsent'),
        cancelLabel: t('cancel'),
        isDestructive: true,
      };
}

export function useSignOut() {
  const services = useServices();
  const session = useSession();
  return async function confirmSignOut(): Promise<void> {
    if (
      await requestConfirmation(createConfirmation(await listUnsentWarnings(services, session)))
    ) {
      await services.sessionStore.getState().signOut();
    }
  };
}
