import { requireMeasure } from '../numberCells';
import { readDateAsInstant, readInstant, readInterval } from '../timeCells';
import {
  buildSleep,
  readDiaperKind,
  readGrowthFields,
  readMilkType,
  readStoolColor,
} from './eventFields';
import type { Layout } from './layout';

const GROWTH_COLUMNS = ['Weight', 'Height', 'Head Circ.'] as const;

function defineLayout(
  requiredColumns: readonly [timeColumn: string, ...others: string[]],
  readEvents: Layout['readEvents'],
): Layout {
  return {
    source: 'glow',
    requiredColumns,
    timeColumn: requiredColumns[0],
    endColumn: 'End time',
    monthFirstPattern: /^\d\d\/\d\d\/\d{4}\s\d{1,2}:\d\d:\d\d\s[AP]M$/,
    readEvents,
  };
}

const readGrowth: Layout['readEvents'] = (row) => ({
  start: readDateAsInstant(row, 'Date'),
  ...readGrowthFields(row, ...GROWTH_COLUMNS),
});

export const glowLayouts: Layout[] = [
  defineLayout(['Begin time', 'End time'], (row) =>
    buildSleep(readInterval(row, 'Begin time', 'End time')),
  ),
  defineLayout(['Time of feeding', 'Milk type', 'Amount'], (row) => ({
    type: 'feed_bottle',
    start: readInstant(row, 'Time of feeding'),
    amountMl: requireMeasure(row, 'Amount', 'bottle'),
    milkType: readMilkType(row, 'Milk type'),
  })),
  defineLayout(['Diaper time', 'In the diaper'], (row) => ({
    type: 'diaper',
    start: readInstant(row, 'Diaper time'),
    diaper: readDiaperKind(row, 'In the diaper'),
    stoolColor: readStoolColor(row, 'Color'),
  })),
  ...GROWTH_COLUMNS.map((name) => defineLayout(['Date', name], readGrowth)),
];
