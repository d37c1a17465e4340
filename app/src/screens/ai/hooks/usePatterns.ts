import { toLocalDate, type CalendarDate, type PatternSummary } from '@moonwren/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@api/cacheKeys';
import { fetchPatterns } from '@api/services/aiService';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { useIsOffline } from '@hooks/useIsOffline';
import { useServices, useSession } from '@hooks/useServices';
import { requireSync } from '@services/requireSync';
import { getCurrentInstant } from '@store/clock';

/** Fetches once per cycle and keeps the result on the device. */
export function usePatterns(cycleStart: CalendarDate) {
  const { http } = useServices().api;
  const session = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [storedSummary, storeSummary] = useDevicePreference<PatternSummary>('patternSummary');
  const summary = storedSummary?.cycleStart === cycleStart ? storedSummary : undefined;
  const { error, isFetching, refetch } = useQuery({
    queryKey: cacheKeys.getPatterns(cycleStart),
    enabled: summary === undefined && isFocused && !isOffline,
    async queryFn() {
      // The server counts its own records.
      await requireSync(session);
      const result = await fetchPatterns(http, toLocalDate(getCurrentInstant()));
      if (result.cycleStart !== cycleStart) {
        throw new Error(`Expected cycleStart ${cycleStart}; received ${result.cycleStart}`);
      }
      storeSummary(result);
      return result;
    },
  });
  return { summary, isOffline, error: isFetching ? null : error, refetch };
}
