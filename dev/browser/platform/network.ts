import type { Connectivity } from '@platform/types';
import type { DeviceStore } from '../../standIns/deviceState';
import { DEV_ROUTES, DEVICE_COOKIE } from '../protocol';

/** Combines the browser's own connection state with the offline switch in `store`. */
export function createBrowserNetwork(store: DeviceStore, switchConnectivity: Connectivity) {
  if (!document.cookie.includes(`${DEVICE_COOKIE}=`)) {
    document.cookie = `${DEVICE_COOKIE}=${crypto.randomUUID()}; path=/; samesite=strict`;
  }

  /** Updates the proxy first, so that a request made on reconnection is not dropped. */
  async function setOffline(isOffline: boolean): Promise<void> {
    await fetch(DEV_ROUTES.offline, { method: isOffline ? 'PUT' : 'DELETE' });
    store.setState({ isOffline });
  }

  // The proxy's state does not survive a restart of the preview server.
  if (store.getState().isOffline) {
    void fetch(DEV_ROUTES.offline, { method: 'PUT', keepalive: true });
  }

  const connectivity: Connectivity = {
    subscribe(listener) {
      const notifyListener = () => listener(navigator.onLine && !store.getState().isOffline);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      const unsubscribe = switchConnectivity.subscribe(notifyListener);
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
        unsubscribe();
      };
    },
  };

  return { connectivity, setOffline };
}
