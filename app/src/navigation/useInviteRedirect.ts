import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInviteIntent } from '@store/inviteIntentStore';

export function useInviteRedirect(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (useInviteIntent.getState()) {
      useInviteIntent.setState(false);
      navigation.navigate('AcceptInvite');
    }
  }, [navigation]);
}
