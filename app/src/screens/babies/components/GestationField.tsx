import { DAYS_PER_WEEK, GESTATION_DAYS_RANGE, parseDecimal } from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField, type FieldProps } from '@components/form';
import { useTypedText } from '@components/form/useTypedText';
import { Column, FieldFrame, Row, TextBox } from '@components/ui';

const PARTS = ['weeks', 'days'] as const;
type GestationText = Record<(typeof PARTS)[number], string>;

function countWeeks(dayCount: number): number {
  return Math.floor(dayCount / DAYS_PER_WEEK);
}

const WEEKS_AND_DAYS_CODEC = {
  format: (dayCount: number | undefined): GestationText =>
    dayCount
      ? { weeks: String(countWeeks(dayCount)), days: String(dayCount % DAYS_PER_WEEK) }
      : { weeks: '', days: '' },
  parse(text: GestationText): number | undefined {
    if (PARTS.every((part) => parseDecimal(text[part]) === undefined)) {
      return undefined;
    }
    const { weeks = 0, days = 0 } = mapValues(text, (part) => parseDecimal(part));
    return days >= 0 && days < DAYS_PER_WEEK ? weeks * DAYS_PER_WEEK + days : NaN;
  },
};

/** Edits a gestation in days, as weeks and days. */
export function GestationField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('babies', { keyPrefix: 'gestation' });
  const rangeMessage = t('range', mapValues(GESTATION_DAYS_RANGE, countWeeks));
  const { ref, value, setValue, error } = useField<number, Values, Output>({
    ...props,
    label: t('label'),
    errorMessages: { invalid: rangeMessage, out_of_range: rangeMessage },
  });
  const [text, setText] = useTypedText(value, setValue, WEEKS_AND_DAYS_CODEC);
  return (
    <FieldFrame label={t('label')} hint={t('hint')} error={error}>
      <Row>
        {PARTS.map((part) => (
          <Column key={part} fill>
            <TextBox
              ref={part === 'weeks' ? ref : undefined}
              aria-label={t(`${part}Label`)}
              inputMode="numeric"
              selectTextOnFocus
              suffix={t(part)}
              isInvalid={error !== undefined}
              value={text[part]}
              onChangeText={(partText) => setText({ ...text, [part]: partText })}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
