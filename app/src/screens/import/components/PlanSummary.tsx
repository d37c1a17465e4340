import { toLocalDate, type BabyEventType, type ImportPlan } from '@moonwren/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FigureRow, Glyph, Panel, Row, Separator, Typography } from '@components/ui';
import { getEventPresentation } from '@screens/entries/presentations';
import { formatDateRange } from '@screens/export/formatDateRange';

/** Returns the date range of `events` and their count by type, most frequent first. */
function summarizeEvents(events: ImportPlan['newEvents']) {
  if (events[0] === undefined) {
    return undefined;
  }
  const counts = new Map<BabyEventType, number>();
  let firstStart = events[0].start;
  let lastStart = firstStart;
  for (const { type, start } of events) {
    counts.set(type, (counts.get(type) ?? 0) + 1);
    firstStart = start < firstStart ? start : firstStart;
    lastStart = start > lastStart ? start : lastStart;
  }
  return {
    dateRange: formatDateRange(toLocalDate(firstStart), toLocalDate(lastStart)),
    typeCounts: [...counts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount),
  };
}

export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation('import');
  const summary = useMemo(() => summarizeEvents(plan.newEvents), [plan]);
  const formatCount = (value: number) => t('number', { value });
  return (
    <Panel>
      <FigureRow
        figures={[
          { value: formatCount(plan.newEvents.length), label: t('summary.new'), tone: 'brand' },
          { value: formatCount(plan.existingCount), label: t('summary.existing') },
          { value: formatCount(plan.skippedRows.length), label: t('summary.skipped') },
        ]}
      />
      {summary && (
        <>
          <Separator />
          <Typography variant="label" tone="textSoft">
            {summary.dateRange}
          </Typography>
          <Column gap="small" role="list">
            {summary.typeCounts.map(([type, count]) => {
              const { icon, category } = getEventPresentation(type);
              return (
                <Row key={type} accessible role="listitem">
                  <Glyph icon={icon} tone={category} />
                  <Column fill>
                    <Typography>{t(`type.${type}`)}</Typography>
                  </Column>
                  <Typography variant="strong">{formatCount(count)}</Typography>
                </Row>
              );
            })}
          </Column>
        </>
      )}
    </Panel>
  );
}
