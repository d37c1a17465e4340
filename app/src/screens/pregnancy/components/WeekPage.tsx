import {
  addDays,
  DAYS_PER_WEEK,
  getGestation,
  getPregnancyWeekStart,
  type Pregnancy,
} from '@moonwren/core';
import { compact } from 'es-toolkit';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FigureRow, Glyph, Panel, Row, Separator, Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatCalendarDate } from '@i18n/formatTime';
import { formatFetalLength, formatFetalWeight, formatSizeComparison } from '../formatPregnancy';
import type { WeekContent } from '../weekContent';
import { SizeIllustration } from './SizeIllustration';

interface WeekPageProps {
  pregnancy: Pregnancy;
  content: WeekContent;
}

const SECTIONS = [
  { field: 'development', icon: Sprout, accent: 'growth' },
  { field: 'body', icon: Heart, accent: 'pump' },
  { field: 'tip', icon: Lightbulb, accent: 'luteal' },
] as const;

function SizePanel({ pregnancy: { dueDate, fetusCount }, content }: WeekPageProps) {
  const { t } = useTranslation('pregnancy');
  const units = useUnits();
  const { week, size, shape, accent, lengthCm, lengthBasis, weightGrams } = content;
  const weekStart = getPregnancyWeekStart(dueDate, week);
  const figures = compact([
    lengthCm &&
      lengthBasis && {
        value: formatFetalLength(lengthCm, units),
        label: t(`weeks.length.${lengthBasis}`),
      },
    weightGrams && { value: formatFetalWeight(weightGrams, units), label: t('weeks.weight') },
  ]);
  return (
    <Panel>
      <Row gap="gutter">
        <SizeIllustration shape={shape} accent={accent} />
        <Column gap="tiny" fill>
          <Typography variant="smallLabel" tone="brand">
            {t(`trimester${getGestation(dueDate, weekStart).trimester}`)}
          </Typography>
          <Typography variant="heading">{formatSizeComparison(size, fetusCount)}</Typography>
          <Typography variant="detail" tone="textSoft">
            {t('dateRange', {
              start: formatCalendarDate(weekStart),
              end: formatCalendarDate(addDays(weekStart, DAYS_PER_WEEK - 1)),
            })}
          </Typography>
        </Column>
      </Row>
      {figures.length > 0 && (
        <>
          <Separator />
          <FigureRow figures={figures} />
        </>
      )}
    </Panel>
  );
}

export const WeekPage = memo(function WeekPageView({ pregnancy, content }: WeekPageProps) {
  const { t } = useTranslation('pregnancy');
  const count = pregnancy.fetusCount ?? 1;
  return (
    <>
      <SizePanel pregnancy={pregnancy} content={content} />
      {SECTIONS.map(({ field, icon, accent }) => (
        <Panel key={field}>
          <Column gap="tiny">
            <Row>
              <Glyph icon={icon} tone={accent} />
              <Typography variant="label" tone={accent} role="heading">
                {t(`weeks.${field}`, { count })}
              </Typography>
            </Row>
            <Typography>{content[field]}</Typography>
          </Column>
        </Panel>
      ))}
      <Typography variant="small" tone="textMuted">
        {t('weeks.note', { count })}
      </Typography>
    </>
  );
});
