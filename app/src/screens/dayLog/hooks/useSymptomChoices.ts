import {
  addDays,
  listCustomSymptoms,
  RECENT_SYMPTOM_DAY_COUNT,
  suggestSymptoms,
  type DayLogDraft,
  type LogContext,
} from '@moonwren/core';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '@hooks/useServices';

const SUGGESTION_COUNT = 8;
/** A custom symptom is offered while it is in one of this many latest logs. */
const CUSTOM_SYMPTOM_LOG_COUNT = 365;

interface SymptomLists {
  /** Shown while the groups are collapsed: the suggestions, then any other logged symptom. */
  primarySymptoms: readonly string[];
  customSymptoms: readonly string[];
}

export interface SymptomChoices extends SymptomLists {
  appendSymptoms(listName: keyof SymptomLists, symptoms: readonly string[]): void;
}

/** Reads the history once, so that a sync cannot reorder the chips of an open form. */
export function useSymptomChoices(
  { date, symptoms }: DayLogDraft,
  context: LogContext,
): SymptomChoices {
  const { database } = useSession();
  const [lists, setLists] = useState((): SymptomLists => {
    const from = addDays(date, -RECENT_SYMPTOM_DAY_COUNT);
    const dayLogs = database.queryRecords('dayLogs', { from, to: date });
    const suggestions = suggestSymptoms({ dayLogs, date, context, count: SUGGESTION_COUNT });
    const latestLogs = database.queryRecords('dayLogs', { limit: CUSTOM_SYMPTOM_LOG_COUNT });
    return {
      primarySymptoms: union(suggestions, symptoms),
      customSymptoms: listCustomSymptoms(latestLogs),
    };
  });

  return {
    ...lists,
    appendSymptoms: (listName, addedSymptoms) =>
      setLists({ ...lists, [listName]: union(lists[listName], addedSymptoms) }),
  };
}
