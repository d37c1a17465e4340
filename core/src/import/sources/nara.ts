import { toInstant, type Instant } from '../../time';
import { readDurationMs, readMeasure, requireMeasure } from '../numberCells';
import { readInstant } from '../timeCells';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';
import { formatAmount } from './doses';
import {
  buildInterval,
  buildSidedTimes,
  buildSleep,
  inferLastSide,
  readDiaperKind,
  readGrowthFields,
  readMilkType,
  readPumpVolumes,
  readStoolColor,
  SIDE_CHOICES,
} from './eventFields';
import type { Layout } from './layout';

/** A spreadsheet rounds an epoch to six digits, with an exponent or with trailing zeros. */
const INTACT_EPOCH = /^\d{6}(?!0{7})\d{7}$/;
/** "Name, 2.5 (ML)". */
const MEDICATION_LINE = /^(.+), ([\d.,]+)(?: \((.+)\))?$/;
const SIDES = { ...SIDE_CHOICES, leftnontimer: 'left', rightnontimer: 'right' } as const;

/** `group` is the prefix of the row's columns, such as `[Sleep]`. */
type Reader = (row: TrackerRow, start: Instant, group: string) => ImportedEvent[];

function readTime(row: TrackerRow, name: string): Instant {
  const epoch = row.getText(`${name} (Epoch)`);
  return INTACT_EPOCH.test(epoch) ? toInstant(Number(epoch)) : readInstant(row, name, 'Time Zone');
}

function readBreastFeed(row: TrackerRow, start: Instant, group: string) {
  const sideMs = {
    left: readDurationMs(row, `${group} Left Duration`),
    right: readDurationMs(row, `${group} Right Duration`),
  };
  const firstSide = row.readChoice(`${group} Begin Side`, SIDES, 'First side');
  const lastSide = row.readChoice(`${group} End Side`, SIDES, 'Last side');
  const side = lastSide ?? inferLastSide(firstSide, sideMs);
  return { type: 'feed_breast' as const, ...buildSidedTimes({ start, sideMs, side }) };
}

const readBottle: Reader = (row, start, group) => {
  const parts = (['Breast Milk', 'Formula'] as const).flatMap((milk) => {
    const name = `${group} ${milk} Volume`;
    const amountMl = readMeasure(row, name, 'bottle');
    return amountMl === undefined ? [] : [{ milk, name, amountMl }];
  });
  const [first, second] = parts;
  if (first === undefined) {
    const amountMl = requireMeasure(row, `${group} Volume`, 'bottle');
    return [{ type: 'feed_bottle', start, amountMl, milkType: readMilkType(row, `${group} Type`) }];
  }
  row.ignoreColumns([`${group} Type`, `${group} Volume`, `${group} Volume Unit`]);
  if (second === undefined) {
    const milkType = first.milk === 'Formula' ? 'formula' : 'breast_milk';
    return [{ type: 'feed_bottle', start, amountMl: first.amountMl, milkType }];
  }
  for (const { milk, name } of parts) {
    const unit = row.getKeyword(`${name} Unit`).replace('floz', 'fl oz');
    row.details.push(`${milk}: ${formatAmount(row.getText(name), unit)}`);
  }
  return [{ type: 'feed_bottle', start, amountMl: first.amountMl + second.amountMl }];
};

const readComboFeed: Reader = (row, start, group) => {
  const hasOwnColumns = row.listUnreadColumns().some(({ key }) => key.startsWith('combofeed'));
  const bottleGroup = hasOwnColumns ? group : '[Bottle Feed]';
  const hasBottle = ['Volume', 'Breast Milk Volume', 'Formula Volume'].some(
    (field) => readMeasure(row, `${bottleGroup} ${field}`, 'bottle') !== undefined,
  );
  const feed = readBreastFeed(row, start, hasOwnColumns ? group : '[Breastfeed]');
  return [
    ...(feed.side !== undefined || !hasBottle ? [feed] : []),
    ...(hasBottle ? readBottle(row, start, bottleGroup) : []),
  ];
};

function readTimes(row: TrackerRow, start: Instant, group: string) {
  const endNames = [`${group} End Date/time`, `${group} End Date/time (Epoch)`] as const;
  row.ignoreColumns(endNames);
  const durationMs = readDurationMs(row, `${group} Duration`);
  return durationMs === 0 && endNames.some((name) => row.getText(name))
    ? { start, end: readTime(row, endNames[0]) }
    : buildInterval(start, durationMs);
}

const readMedical: Reader = (row, start, group) => {
  const tempC = readMeasure(row, `${group} Temperature`, 'temperature');
  const name = `${group} Medication`;
  const lines = (tempC === undefined ? row.requireText(name) : row.getText(name)).split('\n');
  const doses = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line): ImportedEvent => {
      const [, medName = line, amount = '', unit = ''] = MEDICATION_LINE.exec(line) ?? [];
      return { type: 'medication', start, medName, dose: formatAmount(amount, unit.toLowerCase()) };
    });
  return tempC === undefined ? doses : [...doses, { type: 'temperature', start, tempC }];
};

const READERS: Record<string, Reader> = {
  breastfeed: (row, start, group) => [readBreastFeed(row, start, group)],
  bottlefeed: readBottle,
  combofeed: readComboFeed,
  sleep: (row, start, group) => [buildSleep(readTimes(row, start, group))],
  diaper: (row, start, group) => [
    {
      type: 'diaper',
      start,
      diaper: readDiaperKind(row, `${group} Type`),
      stoolColor: readStoolColor(row, `${group} Dirty Color`),
    },
  ],
  pump: (row, start, group) => [
    {
      type: 'pump',
      ...readTimes(row, start, group),
      ...readPumpVolumes(
        row,
        `${group} Left Volume`,
        `${group} Right Volume`,
        `${group} Total Volume`,
      ),
    },
  ],
  growth: (row, start, group) => [
    { start, ...readGrowthFields(row, `${group} Weight`, `${group} Height`, `${group} Head Size`) },
  ],
  medical: readMedical,
};

export const naraLayout: Layout = {
  source: 'nara',
  requiredColumns: ['Type', 'Start Date/time (Epoch)', '_activityKey'],
  timeColumn: 'Start Date/time',
  redundantColumns: ['Time Zone', '_activityKey', '_familyKey', '_profileKey'],
  readApproximateStartMs: (row) => Number(row.getText('Start Date/time (Epoch)').replace(',', '.')),
  readChildName: (row) => row.getText('Profile Name'),
  readNote: (row) => row.getText('Note'),
  readEvents(row) {
    const readType = row.requireChoice('Type', READERS, 'unsupported_type');
    return readType(row, readTime(row, 'Start Date/time'), `[${row.getKeyword('Type')}]`);
  },
};
