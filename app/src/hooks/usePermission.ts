import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@platform/types';
import { usePermissionRevision, type PermissionSource } from '@store/permissionStore';

/** `undefined` until the status is known. It is read again on return from system settings. */
export function usePermission(source: PermissionSource): PermissionStatus | undefined {
  const revision = usePermissionRevision();
  const [status, setStatus] = useState<PermissionStatus>();
  useEffect(() => void source.getPermission().then(setStatus), [source, revision]);
  return status;
}
