import { countDaysBetween, findDayLogWarnings, type DayLog, type LogContext } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { getSymptomLabel } from '../symptomLabels';
import { CareWarning } from './CareWarning';

/** Yesterday's log can be minutes old, so it has the urgency of today's. */
const CURRENT_WARNING_MAX_AGE_DAYS = 1;
/** Bounds the notice's height, as it shares a form's footer with Save. */
const MAX_NAMED_SIGN_COUNT = 3;

interface DayLogWarningNoticeProps {
  dayLog: Pick<DayLog, 'date' | 'flow' | 'symptoms' | 'severities'>;
  context: LogContext;
}

/** One notice for all of a log's warning signs, at the highest urgency among them. */
export function DayLogWarningNotice({ dayLog, context }: DayLogWarningNoticeProps) {
  const { t } = useTranslation('symptoms');
  const today = useCurrentDate();
  const warnings = findDayLogWarnings(dayLog, context);
  const urgency = warnings[0]?.urgency;
  if (urgency === undefined) {
    return null;
  }
  const { date, flow } = dayLog;
  const namedSigns = warnings
    .slice(0, MAX_NAMED_SIGN_COUNT)
    .map(({ sign }) =>
      sign === 'bleeding' && flow !== 'none' ? t(`bleeding.${flow}`) : getSymptomLabel(sign),
    )
    .join(', ')
    .toLowerCase();
  const count = warnings.length - MAX_NAMED_SIGN_COUNT;
  const signs = count > 0 ? t('warning.moreSigns', { signs: namedSigns, count }) : namedSigns;
  if (countDaysBetween(date, today) > CURRENT_WARNING_MAX_AGE_DAYS) {
    return (
      <Notice
        accent="warning"
        title={t('warning.pastTitle')}
        message={t('warning.past', { signs })}
      />
    );
  }
  const hasOnlyHarmThoughts = warnings.every(({ sign }) => sign === 'thoughts_of_harm');
  const reason = hasOnlyHarmThoughts ? t('warning.harm') : t(`warning.${urgency}`, { signs });
  return <CareWarning urgency={urgency} reason={reason} />;
}
