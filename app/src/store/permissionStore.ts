import { create } from 'zustand';
import type { PermissionStatus } from '@platform/types';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Increases whenever a permission may have changed, so that its readers query it again. */
export const usePermissionRevision = create<number>(() => 0);

export function invalidatePermissions(): void {
  usePermissionRevision.setState((revision) => revision + 1);
}

/** Shows the system prompt, unless the user has already answered it. */
export async function requestPermissionOnce(source: PermissionSource): Promise<PermissionStatus> {
  const currentStatus = await source.getPermission();
  const status =
    currentStatus === 'undetermined' ? await source.requestPermission() : currentStatus;
  invalidatePermissions();
  return status;
}
