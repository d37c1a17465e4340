import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../types';
import { hasInstallationFlag, setInstallationFlag } from './installationFlags';

/** Android 13, the first version that prompts for the permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

async function toPermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android reports DENIED before the first request too.
  const canPrompt =
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    !(await hasInstallationFlag('notificationPermissionRequested'));
  return canPrompt ? 'undetermined' : 'denied';
}

export async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await notifee.getNotificationSettings());
}

export async function requestPermission(): Promise<PermissionStatus> {
  const settings = await notifee.requestPermission({ badge: false, carPlay: false });
  await setInstallationFlag('notificationPermissionRequested');
  return toPermissionStatus(settings);
}
