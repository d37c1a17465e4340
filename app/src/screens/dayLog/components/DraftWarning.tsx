import type { LogContext } from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { DayLogWarningNotice } from '@screens/symptoms/components/DayLogWarningNotice';
import type { DayLogFormState } from '../hooks/useDayLogForm';

/** The warning for the form's unsaved values. */
export function DraftWarning({ form, context }: { form: DayLogFormState; context: LogContext }) {
  const [date, flow, symptoms, severities] = useWatch({
    control: form.control,
    name: ['date', 'flow', 'symptoms', 'severities'],
  });
  return <DayLogWarningNotice dayLog={{ date, flow, symptoms, severities }} context={context} />;
}
