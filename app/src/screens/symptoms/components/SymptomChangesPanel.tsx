import {
  compareSymptomWeeks,
  SYMPTOM_TRENDS,
  type DayLog,
  type SymptomChangeKind,
} from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Column, Glyph, Panel, Row, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { useIsCompactWindow } from '@theme/WindowWidthContext';
import { getSymptomLabel } from '../symptomLabels';

const TREND_STYLES: Record<SymptomChangeKind, { icon: LucideIcon; accent: Accent }> = {
  new: { icon: CirclePlus, accent: 'brand' },
  worse: { icon: TrendingUp, accent: 'feed' },
  better: { icon: TrendingDown, accent: 'growth' },
};
const TREND_LABEL_MIN_WIDTH = 76;

interface SymptomChangesPanelProps {
  dayLogs: readonly DayLog[];
  onOpenSymptom(symptom: string): void;
}

export function SymptomChangesPanel({ dayLogs, onOpenSymptom }: SymptomChangesPanelProps) {
  const { t } = useTranslation('symptoms');
  const isCompact = useIsCompactWindow();
  const changes = compareSymptomWeeks(dayLogs, useCurrentDate());

  function renderTrend(trend: SymptomChangeKind) {
    const { icon, accent } = TREND_STYLES[trend];
    const label = t(`changes.trend.${trend}`);
    const trendChanges = changes?.filter((change) => change.trend === trend) ?? [];
    return (
      trendChanges.length > 0 && (
        <Row key={trend} gap="none" align="flex-start" wrap={isCompact} style={styles.trend}>
          <Row style={isCompact ? styles.fullWidth : styles.trendLabel}>
            <Glyph icon={icon} tone={accent} />
            <Typography variant="label" tone={accent}>
              {label}
            </Typography>
          </Row>
          <Column fill>
            <ChipRow label={label}>
              {trendChanges.map(({ symptom }) => (
                <Chip
                  key={symptom}
                  label={getSymptomLabel(symptom)}
                  repeatable={false}
                  onPress={() => onOpenSymptom(symptom)}
                />
              ))}
            </ChipRow>
          </Column>
        </Row>
      )
    );
  }

  return (
    <Panel title={t('changes.title')}>
      {changes?.length ? (
        <Column gap="tiny">{SYMPTOM_TRENDS.map(renderTrend)}</Column>
      ) : (
        <Typography variant="detail" tone="textSoft">
          {t(changes ? 'changes.unchanged' : 'changes.tooFewLogs')}
        </Typography>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  trend: { columnGap: SPACE.small },
  fullWidth: { width: '100%', paddingTop: SPACE.tiny },
  trendLabel: { minWidth: TREND_LABEL_MIN_WIDTH, minHeight: SIZE.target },
});
