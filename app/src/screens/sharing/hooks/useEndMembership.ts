import type { Baby, Membership } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { endMembership } from '@api/services/sharingService';
import { useServices, useSession } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { returnToTab } from '@navigation/rootNavigation';
import { requireSync } from '@services/requireSync';
import { requestConfirmation, type Confirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';

async function runIfConfirmed(
  confirmation: Confirmation,
  action: () => Promise<void>,
): Promise<void> {
  if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
    await action().catch((error: unknown) =>
      displayToast({ message: describeRequestFailure(error), isError: true }),
    );
  }
}

export function useEndMembership(baby: Baby, isPaused: boolean) {
  const { t } = useTranslation('sharing');
  const { http } = useServices().api;
  const session = useSession();

  function removeMember({ id, displayName: name = t('member.caregiver') }: Membership) {
    const confirmation = {
      title: t('remove.title', { name }),
      message: t(isPaused ? 'remove.pausedMessage' : 'remove.message', { babyName: baby.name }),
      confirmLabel: t('remove.action'),
    };
    return runIfConfirmed(confirmation, async () => {
      await endMembership(http, id);
      await session.syncEngine.syncNow();
      displayToast({ message: t('remove.done', { name }) });
    });
  }

  function leaveBaby({ id }: Membership) {
    const { name } = baby;
    const hasHeldChanges = isPaused && session.database.getStatus().pendingCount > 0;
    const confirmation = {
      title: t('leave.title', { name }),
      message: t(hasHeldChanges ? 'leave.unsentMessage' : 'leave.message', { name }),
      confirmLabel: t('leave.action'),
    };
    return runIfConfirmed(confirmation, async () => {
      // The server refuses this user's unsent entries once the membership has ended.
      await requireSync(session);
      await endMembership(http, id);
      await session.syncEngine.syncNow();
      await session.database.dismissRemovedBaby(baby.id);
      returnToTab('Today');
      displayToast({ message: t('leave.done', { name }) });
    });
  }

  return { removeMember, leaveBaby };
}
