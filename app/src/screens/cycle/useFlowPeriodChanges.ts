import type { DayLogDraft, DraftChange } from '@moonwren/core';

/** Returns the function that gives the period changes implied by saving or deleting `dayLog`. */
export function useFlowPeriodChanges(): (dayLog: DayLogDraft) => DraftChange[] {
  return () => [];
}
