import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelectedBaby } from '@hooks/useBabies';
import { usePlatform } from '@hooks/useServices';
import { handleBackgroundNotificationEvent } from '@services/notifications/notificationEvents';
import { parseRouteData } from './notificationRoute';

export function useNotificationPresses(): void {
  const platform = usePlatform();
  const navigation = useNavigation();
  const { selectBaby } = useSelectedBaby();
  useEffect(
    () =>
      platform.notifications.subscribe((event) => {
        if (event.actionId !== undefined) {
          void handleBackgroundNotificationEvent(platform, event);
          return;
        }
        if (event.data.babyId !== undefined) {
          selectBaby(event.data.babyId);
        }
        const route = parseRouteData(event.data);
        if (route !== undefined) {
          navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
        }
      }),
    [navigation, platform, selectBaby],
  );
}
