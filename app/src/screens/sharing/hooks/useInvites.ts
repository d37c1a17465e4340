import { formatInviteCode } from '@moonwren/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiFailure } from '@api/errors';
import { cacheKeys } from '@api/cacheKeys';
import { createInvite, listInvites, revokeInvite } from '@api/services/sharingService';
import { useIsOffline } from '@hooks/useIsOffline';
import { useOpenPaywall } from '@hooks/usePremium';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { useServices, useSession } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { requireSync } from '@services/requireSync';
import { requestConfirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';

function useInvitesQuery(babyId: string) {
  const { api, queryClient } = useServices();
  const isOffline = useIsOffline();
  const isBabyOnServer = useDatabaseStatus((status) => babyId in status.babyAccess);
  const members = useRecords('memberships', { babyIds: [babyId] });
  // A new member has used one of the codes.
  useEffect(
    () => void queryClient.invalidateQueries({ queryKey: cacheKeys.getInvites(babyId) }),
    [babyId, members, queryClient],
  );
  return useQuery({
    queryKey: cacheKeys.getInvites(babyId),
    queryFn: () => listInvites(api.http, babyId),
    enabled: isBabyOnServer && !isOffline,
  });
}

/** The open invites of a baby that the user owns. */
export function useInvites(babyId: string) {
  const { t } = useTranslation('sharing', { keyPrefix: 'invite' });
  const { http } = useServices().api;
  const session = useSession();
  const openPaywall = useOpenPaywall();
  const query = useInvitesQuery(babyId);

  function reportFailure(error: unknown): void {
    const message = describeRequestFailure(error, {
      [HttpStatusCode.Gone]: t('alreadyClosed'),
      [HttpStatusCode.TooManyRequests]: t('limitReached'),
    });
    displayToast({ message, isError: true });
  }

  const creation = useMutation({
    async mutationFn() {
      // The baby, the owner's name and the latest entries must reach the server before the caregiver.
      await requireSync(session);
      await createInvite(http, babyId);
    },
    onError(error): void {
      if (getApiFailure(error).code === 'premium_required') {
        openPaywall(() => creation.mutate());
      } else {
        reportFailure(error);
      }
    },
    onSettled: () => query.refetch(),
  });

  async function confirmRevocation(code: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revokeTitle'),
      message: t('revokeMessage', { code: formatInviteCode(code) }),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite(http, code).then(
        () => displayToast({ message: t('revoked') }),
        reportFailure,
      );
      await query.refetch();
    }
  }

  return { query, creation, confirmRevocation };
}
