import { AppRegistry } from 'react-native';
import { handleBackgroundNotificationEvent } from '@services/notifications/notificationEvents';
import appConfig from '../../../app.json';
import { App } from '../../App';
import type { Platform } from '../types';
import { routePresses } from './notificationPresses';

/** Registers the root component, and the notification handler that runs without it. */
export function registerApp(platform: Platform): void {
  function Root() {
    return <App platform={platform} />;
  }
  routePresses((event) => handleBackgroundNotificationEvent(platform, event));
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
