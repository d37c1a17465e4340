import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedBaby } from '@hooks/useBabies';
import { useServices, useSession } from '@hooks/useServices';
import { useUpdateUser } from '@hooks/useUser';
import { returnToTab } from '@navigation/rootNavigation';
import { clearPendingInvite, getPendingInvite, joinWithInvite } from '@services/inviteAcceptance';
import { displayToast } from '@store/toastStore';

/** The mutation that joins with a code. It resumes an interrupted attempt on mount. */
export function useInviteAcceptance() {
  const { t } = useTranslation('sharing', { keyPrefix: 'accept' });
  const { http } = useServices().api;
  const session = useSession();
  const updateUser = useUpdateUser();
  const { selectBaby } = useSelectedBaby();
  const acceptance = useMutation({
    mutationFn: (code: string) => joinWithInvite(http, session, code),
  });
  const { mutate, data: joinedBabyId } = acceptance;

  const openBaby = useEffectEvent(async (babyId: string) => {
    if (!(await updateUser({ mode: 'baby' }))) {
      acceptance.reset();
      return;
    }
    // While sharing is paused, the server sends none of the baby's records.
    const baby = session.database.getRecord('babies', babyId);
    if (baby) {
      selectBaby(babyId);
    }
    clearPendingInvite(session);
    returnToTab(baby ? 'Calendar' : 'Today');
    displayToast({ message: baby ? t('done', { name: baby.name }) : t('donePaused') });
  });

  useEffect(() => {
    const pendingInvite = getPendingInvite(session);
    if (pendingInvite) {
      mutate(pendingInvite.code);
    }
  }, [mutate, session]);

  // Unlike `onSuccess`, an effect cannot change the selected baby after the user has left the screen.
  useEffect(() => {
    if (joinedBabyId !== undefined) {
      void openBaby(joinedBabyId);
    }
  }, [joinedBabyId]);

  return acceptance;
}
