import {
  getElapsedMs,
  getGestation,
  selectLastHour,
  TERM_START_DAYS,
  toLocalDate,
  type Contraction,
  type Pregnancy,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@components/Stopwatch';
import { ActionButton, Notice, Row, Typography } from '@components/ui';
import { useNow, useNowEachSecond } from '@hooks/useNow';
import type { RouteProps } from '@navigation/types';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { LastHourPanel } from './components/LastHourPanel';
import { RequirePregnancy } from './components/RequirePregnancy';
import { TimerButton } from './components/TimerButton';
import { TimerScreen } from './components/TimerScreen';
import { ContractionWarning } from './components/WellnessWarnings';
import { createEventFields, useEventActions } from './hooks/useEventActions';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from './presentations';

const type = 'contraction';

/** Updates each second, so that a running contraction warns as soon as it is too long. */
function ContractionAdvice({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const now = useNowEachSecond();
  const { gestationDays } = getGestation(pregnancy.dueDate, toLocalDate(now));
  const stage = gestationDays < TERM_START_DAYS ? 'preterm' : 'term';
  return (
    <ContractionWarning
      pregnancy={pregnancy}
      now={now}
      fallback={
        <Notice
          title={t(`contractions.adviceTitle.${stage}`)}
          message={t(`contractions.advice.${stage}`)}
        />
      }
    />
  );
}

function ContractionControls({
  pregnancyId,
  recentContractions,
}: {
  pregnancyId: string;
  recentContractions: readonly Contraction[];
}) {
  const { t } = useTranslation('wellness');
  const { startTimer, stopTimer, deleteEvent } = useEventActions();
  const runningTimer = recentContractions.find(({ end }) => end === undefined);
  const [lastContraction] = recentContractions;
  return (
    <>
      {runningTimer && (
        <ActionButton
          emphasis="plain"
          accent={WELLNESS_STYLES[type].accent}
          label={t('timer.discard')}
          onPress={() => deleteEvent(runningTimer)}
        />
      )}
      {!runningTimer && lastContraction && (
        <Row justify="space-between" wrap={false}>
          <Typography variant="detail" tone="textSoft" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('contractions.sinceLast')}
          </Typography>
          <Stopwatch
            variant="figure"
            getDurationMs={(now) => getElapsedMs(lastContraction.start, now)}
          />
        </Row>
      )}
      {runningTimer ? (
        <TimerButton
          type={type}
          label={t(`timer.stopLabel.${type}`)}
          renderValue={(tone) => (
            <Stopwatch
              variant="timer"
              tone={tone}
              getDurationMs={(now) => getElapsedMs(runningTimer.start, now)}
            />
          )}
          onPress={() => stopTimer(runningTimer)}
        />
      ) : (
        <TimerButton
          type={type}
          label={t('contractions.start')}
          hint={t('contractions.startHint')}
          onPress={() => startTimer({ ...createEventFields(pregnancyId), type })}
        />
      )}
    </>
  );
}

function ContractionTimer({ pregnancy }: { pregnancy: Pregnancy }) {
  const now = useNow();
  const contractions = usePregnancyEvents(pregnancy.id, { types: [type] });
  const recentContractions = selectLastHour(contractions, now);
  const isTiming = recentContractions.length > 0;
  return (
    <TimerScreen
      pregnancy={pregnancy}
      type={type}
      timers={contractions}
      keepsScreenAwake={isTiming}
      controls={
        <ContractionControls pregnancyId={pregnancy.id} recentContractions={recentContractions} />
      }>
      <ContractionAdvice pregnancy={pregnancy} />
      {isTiming && <LastHourPanel contractions={recentContractions} now={now} />}
    </TimerScreen>
  );
}

export function ContractionTimerScreen({ route }: RouteProps<'ContractionTimer'>) {
  return (
    <RequirePregnancy {...route.params}>
      {(pregnancy) => <ContractionTimer pregnancy={pregnancy} />}
    </RequirePregnancy>
  );
}
