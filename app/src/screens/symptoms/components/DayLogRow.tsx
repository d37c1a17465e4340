import {
  getGestation,
  getSeverity,
  SCORE_NAMES,
  SCORE_RANGE,
  type CalendarDate,
  type DayLog,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { getSymptomLabel } from '../symptomLabels';

function describeScores(dayLog: DayLog): string {
  const scores = SCORE_NAMES.map(
    (name) =>
      dayLog[name] !== undefined &&
      i18n.t('symptoms:history.score', {
        label: i18n.t(`dayLog:score.${name}.label`),
        score: dayLog[name],
        max: SCORE_RANGE.max,
      }),
  );
  return joinDetails(...scores);
}

function describeSymptoms(dayLog: DayLog): string {
  return (
    joinDetails(
      dayLog.flow !== 'none' && i18n.t(`symptoms:bleeding.${dayLog.flow}`),
      dayLog.symptoms.map(getSymptomLabel).join(', '),
    ) || i18n.t('symptoms:history.noSymptoms')
  );
}

interface DayLogRowProps {
  dayLog: DayLog;
  dueDate: CalendarDate;
  /** Shows this symptom's severity instead of the whole log. */
  symptom?: string;
}

export function DayLogRow({ dayLog, dueDate, symptom }: DayLogRowProps) {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const { date, note } = dayLog;
  const scores = symptom === undefined && describeScores(dayLog);
  const severity = symptom === undefined ? undefined : getSeverity(dayLog, symptom);
  return (
    <ListRow
      title={joinDetails(
        formatCalendarDate(date),
        t('week', { week: getGestation(dueDate, date).week }),
      )}
      summary={symptom === undefined ? describeSymptoms(dayLog) : undefined}
      value={severity && t(`severity.${severity}`)}
      onPress={() => navigation.navigate('DayLog', { date })}>
      {scores ? (
        <Typography variant="small" tone="textMuted">
          {scores}
        </Typography>
      ) : null}
      {note ? (
        <Typography variant="detail" tone="textMuted" numberOfLines={2}>
          {t('history.note', { note })}
        </Typography>
      ) : null}
    </ListRow>
  );
}
