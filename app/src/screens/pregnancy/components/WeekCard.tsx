import { getGestation, PREGNANCY_LENGTH_DAYS, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Glyph, Panel, RingMeter, Row, Typography } from '@components/ui';
import { useHasLargeText, useIsCompactWindow } from '@theme/WindowWidthContext';
import { useCurrentDate } from '@hooks/useNow';
import { joinDetails } from '@i18n/joinDetails';
import {
  formatCountdown,
  formatGestation,
  formatPregnancyWeek,
  formatSizeComparison,
} from '../formatPregnancy';
import { getWeekContent } from '../weekContent';

const RING_SIZE = { regular: 120, compact: 96 };
const NO_BREAK_SPACE = '\u00a0';
const MAX_RING_FONT_SCALE = 1.3;

/** Today's summary of the current week, which it opens. */
export function WeekCard({ pregnancy: { dueDate, fetusCount } }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactWindow() && !hasLargeText;
  const ringSize = isCompact ? RING_SIZE.compact : RING_SIZE.regular;
  const today = useCurrentDate();
  const gestation = getGestation(dueDate, today);
  const { size, summary } = getWeekContent(gestation.week);
  const trimester = t(`trimester${gestation.trimester}`);
  const comparison = formatSizeComparison(size, fetusCount);
  const countdown = formatCountdown(dueDate, today);
  return (
    <Panel
      aria-label={`${formatPregnancyWeek(gestation)}. ${trimester}. ${comparison}. ${summary} ${countdown}`}
      accessibilityHint={t('weeks.openHint')}
      onPress={() => navigate('PregnancyWeek')}>
      <Row gap="gutter" justify="center" wrap>
        <RingMeter size={ringSize} fraction={gestation.gestationDays / PREGNANCY_LENGTH_DAYS}>
          <Typography variant="small" tone="textSoft" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
            {t('weekLabel')}
          </Typography>
          <Typography variant={isCompact ? 'title' : 'hero'} maxFontSizeMultiplier={1}>
            {gestation.week}
          </Typography>
        </RingMeter>
        <Column gap="tiny" fill style={hasLargeText && styles.fullWidth}>
          <Typography variant="smallLabel" tone="brand">
            {joinDetails(trimester, formatGestation(gestation).replace(' ', NO_BREAK_SPACE))}
          </Typography>
          <Typography variant="strong">{comparison}</Typography>
          <Column gap="none">
            <Typography variant="detail" tone="textSoft">
              {summary}
            </Typography>
            <Row justify="space-between">
              <Typography variant="detail" tone="textSoft">
                {countdown}
              </Typography>
              <Glyph icon={ChevronRight} tone="textMuted" />
            </Row>
          </Column>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: '100%' } });
