import type { GrowthMeasure, GrowthPoint } from '@moonwren/core';
import { ListRow } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { formatGain, formatGrowthValue, formatPercentileRank } from '../formatGrowth';
import { MEASURE_ICONS } from '../measureIcons';

export function GrowthRow({ measure, point }: { measure: GrowthMeasure; point: GrowthPoint }) {
  const units = useUnits();
  const today = useCurrentDate();
  const { event, date, value, percentile, gain } = point;
  return (
    <ListRow
      icon={MEASURE_ICONS[measure]}
      accent="growth"
      title={joinDetails(
        formatGrowthValue(measure, value, units),
        percentile !== undefined && formatPercentileRank(percentile),
      )}
      summary={gain && formatGain(measure, gain, units)}
      value={formatRelativeDay(date, today)}
      onPress={() => openEntry(event.id)}
    />
  );
}
