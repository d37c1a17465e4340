import {
  addKick,
  getElapsedMs,
  getGestation,
  HOUR_MS,
  KICK_COUNTING_START_WEEKS,
  TARGET_KICK_COUNT,
  toLocalDate,
  type KickSession,
  type Pregnancy,
} from '@moonwren/core';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@components/Stopwatch';
import {
  ActionButton,
  GlyphButton,
  ListPanel,
  Notice,
  Row,
  ToggleRow,
  Typography,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import type { RouteProps } from '@navigation/types';
import { getCurrentInstant } from '@store/clock';
import { RequirePregnancy } from './components/RequirePregnancy';
import { TimerButton } from './components/TimerButton';
import { TimerScreen } from './components/TimerScreen';
import { MovementWarning } from './components/WellnessWarnings';
import { createEventFields, useEventActions } from './hooks/useEventActions';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from './presentations';

const type = 'kick_count';
const { accent } = WELLNESS_STYLES[type];

/** A double tap counts once, since an inflated count could hide reduced movement. */
function KickControls({
  pregnancyId,
  session,
}: {
  pregnancyId: string;
  session: KickSession | undefined;
}) {
  const { t } = useTranslation('wellness');
  const { saveEvent, startTimer, stopTimer } = useEventActions();

  function countKick(runningSession: KickSession) {
    const nextSession = addKick(runningSession, getCurrentInstant());
    return nextSession.end === undefined
      ? saveEvent(nextSession)
      : stopTimer(runningSession, nextSession);
  }

  return (
    <>
      {session && (
        <Row justify="space-between" wrap={false}>
          <Stopwatch variant="figure" getDurationMs={(now) => getElapsedMs(session.start, now)} />
          <Row wrap={false}>
            <GlyphButton
              icon={Minus}
              accent={accent}
              label={t('kicks.remove')}
              disabled={session.kickCount === 0}
              onPress={() => saveEvent({ ...session, kickCount: session.kickCount - 1 })}
            />
            <ActionButton
              accent={accent}
              label={t('timer.stop')}
              aria-label={t(`timer.stopLabel.${type}`)}
              onPress={() => stopTimer(session)}
            />
          </Row>
        </Row>
      )}
      {session ? (
        <TimerButton
          type={type}
          label={t('kicks.add')}
          renderValue={(tone) => (
            <Typography variant="timer" tone={tone} aria-live="polite">
              {t('kicks.progress', { count: session.kickCount, target: TARGET_KICK_COUNT })}
            </Typography>
          )}
          onPress={() => countKick(session)}
        />
      ) : (
        <TimerButton
          type={type}
          label={t('kicks.start')}
          hint={t('kicks.startHint')}
          onPress={() => startTimer({ ...createEventFields(pregnancyId), type, kickCount: 0 })}
        />
      )}
    </>
  );
}

function KickCounter({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const now = useNow();
  const { saveEvent } = useEventActions();
  const sessions = usePregnancyEvents(pregnancy.id, { types: [type] });
  const runningSession = sessions.find(({ end }) => end === undefined);
  const currentSession =
    runningSession ?? sessions.find(({ end = now }) => getElapsedMs(end, now) < HOUR_MS);
  const { completedWeeks } = getGestation(pregnancy.dueDate, toLocalDate(now));
  const hints = [
    t('kicks.howTo'),
    completedWeeks < KICK_COUNTING_START_WEEKS && t('kicks.early'),
    (pregnancy.fetusCount ?? 1) > 1 && t('kicks.multiples'),
  ];
  return (
    <TimerScreen
      pregnancy={pregnancy}
      type={type}
      timers={sessions}
      keepsScreenAwake={runningSession !== undefined}
      controls={<KickControls pregnancyId={pregnancy.id} session={runningSession} />}>
      <MovementWarning
        pregnancy={pregnancy}
        now={now}
        fallback={<Notice title={t('kicks.adviceTitle')} message={t('kicks.advice')} />}
      />
      {currentSession && (
        <ListPanel>
          <ToggleRow
            label={t('kicks.hasChanged')}
            accent="danger"
            value={currentSession.hasMovementChanged === true}
            onChange={(hasMovementChanged) => saveEvent({ ...currentSession, hasMovementChanged })}
          />
        </ListPanel>
      )}
      <Typography variant="detail" tone="textSoft">
        {hints.filter(Boolean).join(' ')}
      </Typography>
    </TimerScreen>
  );
}

export function KickCounterScreen({ route }: RouteProps<'KickCounter'>) {
  return (
    <RequirePregnancy {...route.params}>
      {(pregnancy) => <KickCounter pregnancy={pregnancy} />}
    </RequirePregnancy>
  );
}
