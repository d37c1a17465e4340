import { countDaysBetween, findDayLogWarnings, type LogContext } from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useCurrentDate } from '@hooks/useNow';
import { DayLogWarningNotice } from '@screens/symptoms/components/DayLogWarningNotice';
import { resolveSymptomName } from '@screens/symptoms/symptomLabels';
import { useHasLargeText } from '@theme/WindowWidthContext';
import type { DayLogFormState } from '../hooks/useDayLogForm';

/** Yesterday's log can be minutes old, so it has the urgency of today's. */
const CURRENT_WARNING_MAX_AGE_DAYS = 1;

/** The warning for the form's unsaved values. With large text, its full text would cover the form. */
export function DraftWarning({ form, context }: { form: DayLogFormState; context: LogContext }) {
  const [date, flow, selectedSymptoms, severities, typedSymptom = ''] = useWatch({
    control: form.control,
    name: ['date', 'flow', 'symptoms', 'severities', 'typedSymptom'],
  });
  // Save also adds the typed symptom.
  const symptoms = [...selectedSymptoms, resolveSymptomName(typedSymptom.trim(), [])];
  const today = useCurrentDate();
  const hasLargeText = useHasLargeText();
  return (
    <DayLogWarningNotice
      warnings={findDayLogWarnings([{ flow, symptoms, severities }], context)}
      isPast={countDaysBetween(date, today) > CURRENT_WARNING_MAX_AGE_DAYS}
      isTitleOnly={hasLargeText}
    />
  );
}
