import { getUpcomingFertileWindow, type CalendarDate, type CyclePrediction } from '@moonwren/core';
import Flower from 'lucide-react-native/icons/flower';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Panel, Row, Separator, Typography } from '@components/ui';
import { useHasLargeText, useIsCompactWindow } from '@theme/WindowWidthContext';
import { formatCalendarDate } from '@i18n/formatTime';
import { formatDateInterval, formatPeriodCountdown, formatPhase } from '../formatCycle';
import { BadgeSummary } from './BadgeSummary';
import { PhaseRing } from './PhaseRing';

const RING_SIZE = { regular: 144, compact: 120 };
const MAX_RING_FONT_SCALE = 1.15;

interface CycleCardProps {
  prediction: CyclePrediction;
  today: CalendarDate;
}

function FertileWindow({ prediction, today }: CycleCardProps) {
  const { t } = useTranslation('cycle', { keyPrefix: 'fertile' });
  const interval = getUpcomingFertileWindow(prediction, today);
  const otherTitleKey = interval.start > today ? 'next' : 'past';
  return (
    <BadgeSummary
      icon={Flower}
      accent="ovulatory"
      title={t(prediction.isFertile ? 'current' : otherTitleKey)}
      summary={formatDateInterval(interval, today)}
      footnote={t('caveat')}
    />
  );
}

export function CycleCard({ prediction, today }: CycleCardProps) {
  const { t } = useTranslation('cycle');
  const hasLargeText = useHasLargeText();
  const ringSize = RING_SIZE[useIsCompactWindow() && !hasLargeText ? 'compact' : 'regular'];
  const { cycleDay, phase, daysUntilPeriod, nextPeriodStart } = prediction;
  const countdown = formatPeriodCountdown(daysUntilPeriod);
  const expectedDate = t(daysUntilPeriod < 0 ? 'nextPeriod.lateDate' : 'nextPeriod.upcomingDate', {
    date: formatCalendarDate(nextPeriodStart),
  });
  return (
    <Panel>
      <Row
        accessible
        role="group"
        aria-label={[t('cycleDay', { cycleDay }), formatPhase(phase), countdown, expectedDate].join(
          '. ',
        )}
        gap="gutter"
        justify="center"
        wrap>
        <PhaseRing prediction={prediction} size={ringSize}>
          <Typography variant="small" tone="textSoft" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
            {t('cycleDayLabel')}
          </Typography>
          <Typography variant="hero">{cycleDay}</Typography>
        </PhaseRing>
        <Column gap="tiny" fill style={hasLargeText && styles.belowRing}>
          <Typography variant="label" tone={phase}>
            {formatPhase(phase)}
          </Typography>
          <Typography variant="heading">{countdown}</Typography>
          <Typography variant="detail" tone="textSoft">
            {expectedDate}
          </Typography>
        </Column>
      </Row>
      <Separator />
      <FertileWindow prediction={prediction} today={today} />
    </Panel>
  );
}

const styles = StyleSheet.create({ belowRing: { minWidth: '100%' } });
