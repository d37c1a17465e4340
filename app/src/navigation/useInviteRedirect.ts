import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '@hooks/useServices';
import { getPendingInvite } from '@services/inviteAcceptance';
import { useInviteIntent } from '@store/inviteIntentStore';

/** Opens the invite screen after "I have an invite", or to resume a join that was interrupted. */
export function useInviteRedirect(): void {
  const navigation = useNavigation();
  const session = useSession();
  useEffect(() => {
    if (useInviteIntent.getState() || getPendingInvite(session)) {
      useInviteIntent.setState(false);
      navigation.navigate('AcceptInvite');
    }
  }, [navigation, session]);
}
