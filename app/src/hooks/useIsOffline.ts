import { useSyncStatus } from './useRecords';

/** True while the device has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useSyncStatus(
    ({ connection }) => connection === 'offline' || connection === 'unreachable',
  );
}
