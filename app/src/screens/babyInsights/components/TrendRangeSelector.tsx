import { TREND_DAY_COUNTS, type TrendDayCount } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@components/ui';

export function TrendRangeSelector(props: {
  value: TrendDayCount;
  onChange(dayCount: TrendDayCount): void;
}) {
  const { t } = useTranslation(['babyInsights', 'format']);
  return (
    <SegmentedControl
      {...props}
      label={t('range')}
      options={TREND_DAY_COUNTS.map((count) => ({
        value: count,
        label: t('format:days', { count }),
      }))}
    />
  );
}
