import { SCORE_NAMES, SCORE_RANGE, type ForecastDay, type ScoreName } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { getScoreLabel, SCORE_ACCENTS } from '@screens/dayLog/scores';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';

/** Four columns must fit at 320 points, so the table's text scales less than other text. */
const MAX_TABLE_FONT_SCALE = 1.15;

function describeScore(name: ScoreName, { date, scores }: ForecastDay): string {
  const t = i18n.getFixedT(null, 'cycle', 'forecast');
  const score = scores[name];
  const value =
    score === undefined
      ? t('noValueLabel')
      : t('value', {
          level: getScoreLabel(name, score),
          score: score.toFixed(1),
          max: SCORE_RANGE.max,
        });
  return t('dayValue', { day: formatCalendarDate(date, 'weekday'), value });
}

function ScoreCell({ name, score }: { name: ScoreName; score: number | undefined }) {
  const { t } = useTranslation('cycle');
  const emphasis = score === undefined ? 'neutral' : 'tinted';
  const { backgroundColor, tone } = getEmphasisColors(usePalette(), SCORE_ACCENTS[name], emphasis);
  return (
    <View style={[styles.dayColumn, styles.cell, { backgroundColor }]}>
      <Typography
        variant="smallLabel"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
        {score === undefined ? t('forecast.noValue') : getScoreLabel(name, score)}
      </Typography>
      {score !== undefined && (
        <Typography variant="small" tone={tone} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
          {score.toFixed(1)}
        </Typography>
      )}
    </View>
  );
}

export function ForecastTable({ days }: { days: readonly ForecastDay[] }) {
  const { t } = useTranslation('dayLog');
  return (
    <Column gap="tiny">
      <Row gap="tiny" aria-hidden>
        <View style={styles.nameColumn} />
        {days.map(({ date }) => (
          <Typography
            key={date}
            variant="small"
            tone="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={styles.dayColumn}>
            {formatCalendarDate(date, 'shortWeekday')}
          </Typography>
        ))}
      </Row>
      {SCORE_NAMES.map((name) => {
        const label = t(`score.${name}.label`);
        return (
          <Row
            key={name}
            gap="tiny"
            accessible
            role="group"
            aria-label={[label, ...days.map((day) => describeScore(name, day))].join('. ')}>
            <Typography
              variant="detail"
              tone="textSoft"
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              style={styles.nameColumn}>
              {label}
            </Typography>
            {days.map(({ date, scores }) => (
              <ScoreCell key={date} name={name} score={scores[name]} />
            ))}
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  nameColumn: { flex: 5 },
  dayColumn: { flex: 3 },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.tiny,
    borderRadius: CORNER.control,
  },
});
