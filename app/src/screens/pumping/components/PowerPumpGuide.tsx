import {
  getPhaseRemainingMs,
  getPowerPumpPhase,
  POWER_PUMP_PHASES,
  type PumpSession,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@components/Stopwatch';
import { Column, Panel, Row, Typography } from '@components/ui';
import { useFocusedStore } from '@hooks/useFocusedStore';
import { secondClock } from '@store/clock';

/** The current phase with its countdown. It re-renders only when the phase changes. */
export function PowerPumpGuide({ timer }: { timer: PumpSession }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'power' });
  const phase = useFocusedStore(secondClock, () => getPowerPumpPhase(timer, secondClock.getNow()));
  const step = { number: POWER_PUMP_PHASES.indexOf(phase) + 1, count: POWER_PUMP_PHASES.length };
  const tone = phase.kind === 'pump' ? 'pump' : 'text';
  return (
    <Panel>
      <Row>
        <Column gap="none" fill>
          <Typography variant="heading" tone={tone} aria-live="polite">
            {t(`phase.${phase.kind}`)}
          </Typography>
          <Typography variant="detail" tone="textSoft">
            {phase.kind === 'done' ? t('notification.done.body') : t('step', step)}
          </Typography>
        </Column>
        {phase.kind !== 'done' && (
          <Stopwatch
            variant="hero"
            tone={tone}
            getDurationMs={(now) => getPhaseRemainingMs(timer, now)}
          />
        )}
      </Row>
    </Panel>
  );
}
