import { addDays, type CalendarDate, type ExportRange } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateButton } from '@components/form';
import { Column, FieldFrame, RadioChips, Row, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';

const PRESET_DAY_COUNTS = [7, 30, 90];
const INITIAL_CUSTOM_DAY_COUNT = 30;

/** Everything, a number of days that ends today, or chosen dates. */
export type RangeChoice = 'all' | number | Required<ExportRange>;

function getRecentRange(dayCount: number, today: CalendarDate): Required<ExportRange> {
  return { firstDate: addDays(today, 1 - dayCount), lastDate: today };
}

export function resolveRange(
  choice: RangeChoice,
  today: CalendarDate,
): Required<ExportRange> | undefined {
  if (choice === 'all') {
    return undefined;
  }
  return typeof choice === 'number' ? getRecentRange(choice, today) : choice;
}

export function isRangeReversed(choice: RangeChoice): boolean {
  return typeof choice === 'object' && choice.lastDate < choice.firstDate;
}

export function RangeFields({
  choice,
  onChange,
}: {
  choice: RangeChoice;
  onChange(choice: RangeChoice): void;
}) {
  const { t } = useTranslation('export');
  const today = useCurrentDate();
  const customRange =
    resolveRange(choice, today) ?? getRecentRange(INITIAL_CUSTOM_DAY_COUNT, today);
  const isCustom = typeof choice === 'object';
  return (
    <>
      <FieldFrame label={t('dates')}>
        <RadioChips<'all' | 'custom' | number>
          label={t('dates')}
          options={[
            { value: 'all', label: t('range.all') },
            ...PRESET_DAY_COUNTS.map((count) => ({
              value: count,
              label: t('range.days', { count }),
            })),
            { value: 'custom', label: t('range.custom') },
          ]}
          value={isCustom ? 'custom' : choice}
          onChange={(value) => onChange(value === 'custom' ? customRange : value)}
        />
      </FieldFrame>
      {isCustom && (
        <Row wrap align="flex-start">
          {(['firstDate', 'lastDate'] as const).map((bound) => (
            <Column key={bound} style={styles.dateField}>
              <FieldFrame label={t(bound)}>
                <DateButton
                  label={t(bound)}
                  value={choice[bound]}
                  maxDate={today}
                  isInvalid={isRangeReversed(choice)}
                  onChange={(date) => onChange({ ...choice, [bound]: date })}
                />
              </FieldFrame>
            </Column>
          ))}
        </Row>
      )}
      {isRangeReversed(choice) && (
        <Typography variant="detail" tone="danger" role="alert">
          {t('lastDateTooEarly')}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexShrink: 1 },
});
