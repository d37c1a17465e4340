import { countSymptomsByPhase, getPatternStart, MIN_PATTERN_CYCLE_COUNT } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LoadingView, Panel, ProgressMeter, Typography } from '@components/ui';
import { useHasPremium } from '@hooks/usePremium';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { useCycleHistory } from '@screens/cycle/hooks/useCycleHistory';
import { LockedPatterns } from './components/LockedPatterns';
import { PatternStatements } from './components/PatternStatements';

function LoggingProgress({ cycleCount }: { cycleCount: number }) {
  const { t } = useTranslation('ai', { keyPrefix: 'patterns' });
  const label = t('progress', { count: cycleCount, total: MIN_PATTERN_CYCLE_COUNT });
  return (
    <>
      <Typography variant="detail" tone="textSoft">
        {t('needsData', { count: MIN_PATTERN_CYCLE_COUNT })}
      </Typography>
      <Column gap="tiny">
        <ProgressMeter fraction={cycleCount / MIN_PATTERN_CYCLE_COUNT} label={label} />
        <Typography variant="small" tone="textMuted" aria-hidden>
          {label}
        </Typography>
      </Column>
    </>
  );
}

function Patterns() {
  const hasPremium = useHasPremium();
  const history = useCycleHistory();
  const dayLogs = useRecords('dayLogs', { from: getPatternStart(history) });
  const { cycleCount } = useMemo(() => countSymptomsByPhase(history, dayLogs), [history, dayLogs]);
  const cycleStart = history.cycles.at(-1)?.start;
  if (cycleStart === undefined || cycleCount < MIN_PATTERN_CYCLE_COUNT) {
    return <LoggingProgress cycleCount={cycleCount} />;
  }
  return hasPremium ? (
    <PatternStatements cycleStart={cycleStart} />
  ) : (
    <LockedPatterns onPurchase={noop} />
  );
}

export function PatternsCard() {
  const { t } = useTranslation('ai');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
  return (
    <Panel title={t('patterns.title')}>{isHistoryLoaded ? <Patterns /> : <LoadingView />}</Panel>
  );
}
