import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { refreshNotifications } from '@services/notifications/refreshNotifications';
import { startPhotoTransfers } from '@services/photos/photoTransfers';
import { startReceiptDelivery } from '@services/purchases';
import { subscribeToRecords } from '@services/subscribeToRecords';
import { refreshClocks } from '@store/clock';
import { invalidatePermissions, usePermissionRevision } from '@store/permissionStore';
import { clearToast } from '@store/toastStore';
import { useServices, useSessionState } from './useServices';

/** Keeps planning out of the frame in which a saved entry appears. */
const NOTIFICATION_REFRESH_DELAY_MS = 150;

/** Restores the session and runs the work that follows it and the app's foreground state. */
export function useAppLifecycle(): void {
  const services = useServices();
  const session = useSessionState((state) => state.session);

  useEffect(() => {
    const { restoreSession, setForeground } = services.sessionStore.getState();
    setForeground(AppState.currentState !== 'background');
    void restoreSession();
    const subscription = AppState.addEventListener('change', (appState: AppStateStatus) => {
      setForeground(appState !== 'background');
      refreshClocks();
      invalidatePermissions();
    });
    const unsubscribePermissions = usePermissionRevision.subscribe(() =>
      refreshNotifications(services),
    );
    return () => {
      subscription.remove();
      unsubscribePermissions();
    };
  }, [services]);

  useEffect(() => {
    void refreshNotifications(services);
    if (session === undefined) {
      return undefined;
    }
    const scheduleRefresh = throttle(
      () => refreshNotifications(services),
      NOTIFICATION_REFRESH_DELAY_MS,
      { edges: ['trailing'] },
    );
    const cleanups = [
      subscribeToRecords(session.database, () => {
        refreshClocks();
        scheduleRefresh();
      }),
      startPhotoTransfers(services, session),
      startReceiptDelivery(services, session),
      scheduleRefresh.cancel,
      clearToast,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [services, session]);
}
