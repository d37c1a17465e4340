import type { ProduceShape } from '@assets/produceShapes';
import weeks from '@i18n/en/pregnancyWeeks.json';
import type { Accent } from '@theme/palette';

/** The text and figures of a week in progress. Week 29 describes 28w 0d. */
export interface WeekContent {
  week: number;
  /** A noun phrase with its article. Absent before conception. */
  size?: string;
  shape: ProduceShape;
  accent: Accent;
  lengthCm?: number;
  lengthBasis?: 'crownRump' | 'crownHeel';
  weightGrams?: number;
  /** One short sentence for Today. */
  summary: string;
  development: string;
  body: string;
  tip: string;
}

export const WEEK_CONTENTS = weeks as readonly WeekContent[];

export function getWeekContent(week: number): WeekContent {
  const content = WEEK_CONTENTS[week - 1];
  if (content === undefined) {
    throw new RangeError(`week must be an integer from 1 to ${WEEK_CONTENTS.length}, got ${week}`);
  }
  return content;
}
