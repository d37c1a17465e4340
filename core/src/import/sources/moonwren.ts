import { mapKeys, mapValues } from 'es-toolkit';
import type { BabyEventType } from '../../babies/events';
import { ENTRY_LABELS, formatTooth } from '../../export/babyEventCells';
import { unescapeText } from '../../export/cells';
import { BABY_COLUMNS } from '../../export/columns';
import { PUMP_SIDES } from '../../pumping/schemas';
import { TEETHING_SYMPTOMS } from '../../teething/schemas';
import { PRIMARY_TEETH } from '../../teething/teeth';
import {
  COMMON_ILLNESS_SYMPTOMS,
  EMERGENCY_ILLNESS_SYMPTOMS,
  TEMPERATURE_METHODS,
} from '../../temperature/schemas';
import { addMilliseconds, SECOND_MS, type Instant } from '../../time';
import { RowError } from '../errors';
import { findByKeyword, toKeyword } from '../Header';
import { requireMeasure } from '../numberCells';
import { readInstant } from '../timeCells';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';
import {
  readDiaperKind,
  readGrowthFields,
  readMilkType,
  readPumpVolumes,
  readStoolColor,
  SIDE_CHOICES,
  toChoices,
} from './eventFields';
import type { Layout } from './layout';

const COLUMNS = mapValues(BABY_COLUMNS, ({ header }) => header);
const FLAGS = { yes: true, no: false };
const PUMP_SIDE_CHOICES = toChoices(PUMP_SIDES);
const METHOD_CHOICES = toChoices(TEMPERATURE_METHODS);
const ILLNESS_CHOICES = toChoices([...COMMON_ILLNESS_SYMPTOMS, ...EMERGENCY_ILLNESS_SYMPTOMS]);
const TEETHING_CHOICES = toChoices(TEETHING_SYMPTOMS);
const TOOTH_CHOICES = Object.fromEntries(
  PRIMARY_TEETH.map(({ code }) => [toKeyword(formatTooth(code)), code]),
);
/** "Left 0 to 420.5". */
const SEGMENT = /^(\w+)\s(-?\d{1,10}(?:\.\d+)?)(?:\sto\s(-?\d{1,10}(?:\.\d+)?))?$/i;

function readUserText(row: TrackerRow, name: string): string {
  return unescapeText(row.getRawText(name));
}

/** Skips the row if `parseItem` returns `undefined` for any item. */
function readList<Item>(
  row: TrackerRow,
  name: string,
  parseItem: (text: string) => Item | undefined,
) {
  const text = row.getText(name);
  return text === ''
    ? undefined
    : text
        .split(';')
        .map((item) => parseItem(item.trim()) ?? row.rejectCell('invalid_value', name));
}

function readSymptoms<Symptom>(row: TrackerRow, choices: Record<string, Symptom>) {
  return readList(row, COLUMNS.symptoms, (text) => findByKeyword(choices, text));
}

function readChoice<Value>(row: TrackerRow, name: string, choices: Record<string, Value>) {
  return row.readChoice(name, choices, name);
}

function readTimerFields(row: TrackerRow) {
  if (row.getText(COLUMNS.end) === '') {
    throw new RowError('still_running');
  }
  return { needsReview: readChoice(row, COLUMNS.needsReview, FLAGS) };
}

function readSidedFields<Side>(row: TrackerRow, timerStart: Instant, sides: Record<string, Side>) {
  const addSeconds = (seconds: string) =>
    addMilliseconds(timerStart, Math.round(Number(seconds) * SECOND_MS));
  const segments = readList(row, COLUMNS.segments, (text) => {
    const [, sideText = '', start = '', end] = SEGMENT.exec(text) ?? [];
    const side = findByKeyword(sides, sideText);
    return side === undefined
      ? undefined
      : { side, start: addSeconds(start), ...(end !== undefined && { end: addSeconds(end) }) };
  });
  return { ...readTimerFields(row), side: readChoice(row, COLUMNS.side, sides), segments };
}

/** A photo's row has no picture, so it cannot be restored. */
const FIELD_READERS: {
  [Type in Exclude<BabyEventType, 'photo'>]: (
    row: TrackerRow,
    start: Instant,
  ) => Omit<Extract<ImportedEvent, { type: Type }>, 'start'>;
} = {
  feed_breast: (row, start) => ({
    type: 'feed_breast',
    ...readSidedFields(row, start, SIDE_CHOICES),
  }),
  feed_bottle: (row) => ({
    type: 'feed_bottle',
    amountMl: requireMeasure(row, COLUMNS.bottleAmount, 'bottle'),
    milkType: readMilkType(row, COLUMNS.milkType),
  }),
  sleep: (row) => ({ type: 'sleep', ...readTimerFields(row) }),
  diaper: (row) => ({
    type: 'diaper',
    diaper: readDiaperKind(row, COLUMNS.diaper),
    stoolColor: readStoolColor(row, COLUMNS.stoolColor),
  }),
  growth: (row) => readGrowthFields(row, COLUMNS.weight, COLUMNS.length, COLUMNS.head),
  pump: (row, start) => ({
    type: 'pump',
    ...readSidedFields(row, start, PUMP_SIDE_CHOICES),
    ...readPumpVolumes(row, COLUMNS.pumpedLeft, COLUMNS.pumpedRight, COLUMNS.pumpedTotal),
    isPowerPump: readChoice(row, COLUMNS.isPowerPump, FLAGS),
  }),
  medication: (row) => ({
    type: 'medication',
    medName: readUserText(row, COLUMNS.medicine).trim() || row.requireText(COLUMNS.medicine),
    medSetId: readUserText(row, COLUMNS.medicineId) || undefined,
    dose: readUserText(row, COLUMNS.dose) || undefined,
  }),
  temperature: (row) => ({
    type: 'temperature',
    tempC: requireMeasure(row, COLUMNS.temperature, 'temperature'),
    method: readChoice(row, COLUMNS.method, METHOD_CHOICES),
    symptoms: readSymptoms(row, ILLNESS_CHOICES),
  }),
  teething: (row) => ({
    type: 'teething',
    tooth: readChoice(row, COLUMNS.tooth, TOOTH_CHOICES),
    symptoms: readSymptoms(row, TEETHING_CHOICES),
  }),
};
const READERS_BY_LABEL = mapKeys(FIELD_READERS, (_, type) => toKeyword(ENTRY_LABELS[type]));

export const moonwrenLayout: Layout = {
  source: 'moonwren',
  requiredColumns: [COLUMNS.baby, COLUMNS.entry, COLUMNS.start, COLUMNS.end],
  timeColumn: COLUMNS.start,
  endColumn: COLUMNS.end,
  redundantColumns: (
    [
      'date',
      'time',
      'summary',
      'duration',
      'leftDuration',
      'rightDuration',
      'author',
      'birthDate',
      'sex',
      'gestation',
    ] as const
  ).map((key) => COLUMNS[key]),
  readChildName: (row) => unescapeText(row.getText(COLUMNS.baby)),
  readNote: (row) => readUserText(row, COLUMNS.note),
  readRecordId: (row) => row.getText(COLUMNS.id).toLowerCase() || undefined,
  readEvents(row) {
    const readFields = row.requireChoice(COLUMNS.entry, READERS_BY_LABEL, 'unsupported_type');
    const start = readInstant(row, COLUMNS.start);
    const end = row.getText(COLUMNS.end) === '' ? undefined : readInstant(row, COLUMNS.end);
    return { ...readFields(row, start), start, end };
  },
};
