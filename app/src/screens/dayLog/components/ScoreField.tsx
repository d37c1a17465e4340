import { SCORE_RANGE, type DayLog, type ScoreName } from '@moonwren/core';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useField } from '@components/form';
import { ActionButton, Row, Touchable, Typography } from '@components/ui';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import type { DayLogFormState, DayLogValues } from '../hooks/useDayLogForm';
import { getScoreLabel, SCORE_ACCENTS, SCORES } from '../scores';

interface ScoreControlProps {
  name: ScoreName;
  value: number | undefined;
  onChange(score: number): void;
}

function ScoreSlider({ name, value, onChange }: ScoreControlProps) {
  const { t } = useTranslation('dayLog');
  const { accents, outline, textMuted } = usePalette();
  const { color } = accents[SCORE_ACCENTS[name]];
  const label = t(`score.${name}.label`);
  const valueText = value === undefined ? t('scoreUnset') : getScoreLabel(name, value);
  return (
    <View style={styles.sliderTrack}>
      <Slider
        // The native slider ignores the aria props, which the web slider needs.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-label={label}
        aria-valuemin={SCORE_RANGE.min}
        aria-valuemax={SCORE_RANGE.max}
        aria-valuenow={value ?? SCORE_RANGE.min}
        aria-valuetext={valueText}
        minimumValue={SCORE_RANGE.min}
        maximumValue={SCORE_RANGE.max}
        step={1}
        tapToSeek
        value={value ?? SCORE_RANGE.min}
        onValueChange={onChange}
        // An empty slider rests at the minimum, so choosing the minimum changes no value.
        onSlidingComplete={onChange}
        minimumTrackTintColor={value === undefined ? outline : color}
        maximumTrackTintColor={outline}
        thumbTintColor={value === undefined ? textMuted : color}
        style={styles.slider}
      />
    </View>
  );
}

/** One radio per stop of the slider, which has no keyboard handling on the web. */
function ScoreOptions({ name, value, onChange }: ScoreControlProps) {
  const { t } = useTranslation('dayLog');
  const accent = SCORE_ACCENTS[name];
  const backgroundColor = usePalette().accents[accent].tint;
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="none" role="radiogroup" aria-label={t(`score.${name}.label`)}>
      {SCORES.map((score) => {
        const level = getScoreLabel(name, score);
        const isSelected = score === value;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('scoreOption', { level, score, max: SCORE_RANGE.max })}
            repeatable
            onPress={() => onChange(score)}
            style={styles.option}>
            <View style={[styles.optionLabel, isSelected && { backgroundColor }]}>
              <Typography
                variant={isSelected ? 'smallLabel' : 'small'}
                tone={isSelected ? accent : 'textSoft'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit>
                {hasLargeText ? score : level}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** An optional score: empty until it is touched, and empty again after Clear. */
export function ScoreField({ form, name }: { form: DayLogFormState; name: ScoreName }) {
  const { t } = useTranslation('dayLog');
  const label = t(`score.${name}.label`);
  // With large text the options display numbers, so the header names the level.
  const valueKey = useHasLargeText() ? 'scoreOption' : 'scoreValue';
  const { value, setValue } = useField<number, DayLogValues, DayLog>({
    control: form.control,
    name,
    label,
  });
  return (
    <View>
      <Row style={styles.header}>
        <Row fill wrap align="baseline">
          <Typography variant="strong">{label}</Typography>
          <Typography variant="detail" tone="textMuted">
            {value === undefined
              ? t('scoreUnset')
              : t(valueKey, {
                  level: getScoreLabel(name, value),
                  score: value,
                  max: SCORE_RANGE.max,
                })}
          </Typography>
        </Row>
        {value !== undefined && (
          <ActionButton
            label={t('clear')}
            aria-label={t('clearScore', { label })}
            emphasis="plain"
            onPress={() => setValue(undefined)}
          />
        )}
      </Row>
      <ScoreSlider name={name} value={value} onChange={setValue} />
      <ScoreOptions name={name} value={value} onChange={setValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.target, marginRight: -SPACE.medium },
  // Half an option's width, so that each stop is above the center of its option.
  sliderTrack: { paddingHorizontal: '10%' },
  slider: { height: SPACE.huge, marginHorizontal: -SPACE.medium },
  option: { flex: 1, minHeight: SIZE.target },
  optionLabel: { paddingVertical: SPACE.small, borderRadius: CORNER.control },
});
