import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Facts about this installation: they survive a sign-out and are erased by an uninstall. */
type InstallationFlag = 'credentialsSaved' | 'notificationPermissionRequested';

const storage = createAsyncStorage('installation');

export async function hasInstallationFlag(flag: InstallationFlag): Promise<boolean> {
  return (await storage.getItem(flag)) !== null;
}

export function setInstallationFlag(flag: InstallationFlag): Promise<void> {
  return storage.setItem(flag, 'true');
}
