import {
  getPretermDueDate,
  PERCENTILE_LINES,
  WHO_MAX_AGE_DAYS,
  type Baby,
  type GrowthPoint,
} from '@moonwren/core';
import { StyleSheet } from 'react-native';
import { Column, Notice, Panel, Row, Tag, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatCalendarDate, formatRelativeDay } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import { formatGrowthAge, formatGrowthValue, formatPercentile } from '../formatGrowth';
import { GrowthChart, type GrowthChartProps } from './GrowthChart';

function getNoticeMessage(baby: Baby, { date, ageDays, percentile }: GrowthPoint) {
  if (percentile !== undefined) {
    const rank = Math.round(percentile);
    const isOutside = rank < Math.min(...PERCENTILE_LINES) || rank > Math.max(...PERCENTILE_LINES);
    return isOutside ? i18n.t('growth:notice.outsideLines') : undefined;
  }
  if (ageDays > WHO_MAX_AGE_DAYS) {
    return i18n.t('growth:notice.pastTables');
  }
  const dueDate = getPretermDueDate(baby);
  return dueDate === undefined || date < baby.birthDate
    ? i18n.t('growth:notice.beforeBirth')
    : i18n.t('growth:notice.beforeDueDate', { date: formatCalendarDate(dueDate) });
}

/** The latest measurement, the chart and, if it has no ordinary percentile, the reason. */
export function GrowthOverview(props: GrowthChartProps) {
  const units = useUnits();
  const today = useCurrentDate();
  const { baby, measure, points } = props;
  const [latest] = points;
  if (latest === undefined) {
    return null;
  }
  const percentile = formatPercentile(latest);
  const noticeMessage = getNoticeMessage(baby, latest);
  return (
    <Panel style={styles.panel}>
      <Column gap="tiny">
        <Row justify="space-between" wrap>
          <Typography variant="hero">{formatGrowthValue(measure, latest.value, units)}</Typography>
          {percentile ? <Tag label={percentile} accent="growth" /> : null}
        </Row>
        <Typography variant="detail" tone="textSoft">
          {joinDetails(formatRelativeDay(latest.date, today), formatGrowthAge(baby, latest))}
        </Typography>
      </Column>
      {noticeMessage ? <Notice message={noticeMessage} /> : null}
      <GrowthChart {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: SPACE.medium },
});
