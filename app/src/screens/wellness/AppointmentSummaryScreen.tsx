import {
  addDays,
  DAYS_PER_WEEK,
  getPregnancySpan,
  toLocalDate,
  toLocalInstant,
  type CalendarDate,
  type Pregnancy,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateButton } from '@components/form';
import {
  ActionButton,
  Column,
  ListPanel,
  ListRow,
  LoadingView,
  Notice,
  Row,
  Screen,
  SegmentedControl,
  Typography,
} from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useShareText } from '@hooks/useShareText';
import type { RouteProps } from '@navigation/types';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';
import { QuestionsPanel } from './components/QuestionsPanel';
import { RequirePregnancy } from './components/RequirePregnancy';
import { SummarySectionPanel } from './components/SummarySectionPanel';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { useWellnessPreferences } from './hooks/useWellnessPreferences';
import { formatAppointmentSummary } from './summary/formatAppointmentSummary';

const DEFAULT_WEEK_COUNT = 4;
const WEEK_COUNTS = [1, 2, DEFAULT_WEEK_COUNT];

/** An open question is listed whatever its date; an answered one only if it changed since `firstDate`. */
function useAppointmentSummary(pregnancy: Pregnancy, firstDate: CalendarDate) {
  const today = useCurrentDate();
  const preferences = useWellnessPreferences();
  const { end = today } = getPregnancySpan(pregnancy);
  const from = toLocalInstant(firstDate);
  const dayLogs = useDayLogs(firstDate, end);
  const events = usePregnancyEvents(pregnancy.id, { from });
  const questions = usePregnancyEvents(pregnancy.id, { types: ['question'] });
  const [openQuestions, answeredQuestions] = partition(
    [...questions].reverse(),
    ({ isAnswered }) => !isAnswered,
  );
  // Blood pressure readings continue after a birth.
  const lastEventDate = events[0] ? toLocalDate(events[0].start) : end;
  const lastDate = lastEventDate > end ? lastEventDate : end;
  return {
    ...formatAppointmentSummary({
      pregnancy,
      firstDate,
      lastDate,
      today,
      dayLogs,
      events,
      openQuestions,
      preferences,
    }),
    lastDate,
    questions: [
      ...openQuestions,
      ...answeredQuestions.filter(({ updatedAt }) => updatedAt >= from),
    ],
  };
}

function AppointmentSummary({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation(['wellness', 'common']);
  const navigation = useNavigation();
  const shareText = useShareText();
  const today = useCurrentDate();
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
  const { start } = getPregnancySpan(pregnancy);
  const periods = WEEK_COUNTS.map((count) => ({
    count,
    value: addDays(today, 1 - count * DAYS_PER_WEEK),
    label: t('summary.weeks', { count }),
  })).filter(({ value }) => pregnancy.status === 'active' && value > start);
  const [firstDate, setFirstDate] = useState(
    periods.find(({ count }) => count === DEFAULT_WEEK_COUNT)?.value ?? start,
  );
  const { title, subtitle, sections, text, questions, lastDate } = useAppointmentSummary(
    pregnancy,
    firstDate,
  );

  const shareSummary = () => shareText(text);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <ActionButton
          main
          icon={Share}
          label={t('common:share')}
          isBusy={!isHistoryLoaded}
          onPress={shareSummary}
        />
      }>
      {periods.length > 0 && (
        <SegmentedControl<CalendarDate>
          label={t('summary.periodLabel')}
          options={[...periods, { value: start, label: t('readings.all') }]}
          value={firstDate}
          onChange={setFirstDate}
        />
      )}
      <Row gap="medium">
        <Typography variant="label" tone="textSoft">
          {t('summary.since')}
        </Typography>
        <Column fill>
          <DateButton
            label={t('summary.since')}
            value={firstDate}
            minDate={start}
            maxDate={lastDate}
            onChange={setFirstDate}
          />
        </Column>
      </Row>
      {isHistoryLoaded ? (
        <>
          <QuestionsPanel pregnancyId={pregnancy.id} questions={questions} />
          {sections.length === 0 && <Notice message={t('summary.empty')} />}
          {sections.map((section) => (
            <SummarySectionPanel key={section.heading} {...section} />
          ))}
        </>
      ) : (
        <LoadingView />
      )}
      <ListPanel>
        <ListRow
          title={t('summary.allEntries')}
          onPress={() => navigation.navigate('Wellness', { pregnancyId: pregnancy.id })}
        />
      </ListPanel>
    </Screen>
  );
}

export function AppointmentSummaryScreen({ route }: RouteProps<'AppointmentSummary'>) {
  return (
    <RequirePregnancy {...route.params}>
      {(pregnancy) => <AppointmentSummary pregnancy={pregnancy} />}
    </RequirePregnancy>
  );
}
