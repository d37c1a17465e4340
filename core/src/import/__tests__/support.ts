import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runSteps } from '../../export/steps';
import { createRecordId } from '../../records';
import { parseTrackerCsv, planImport } from '..';

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export const readFixture = (name) =>
  readFileSync(path.join(__dirname, 'fixtures', `${name}.csv`), 'utf8');

const DEFAULT_TARGET = {
  baby: { id: createRecordId(), birthDate: '2025-01-01' },
  storedEvents: [],
  now: '2027-01-01T00:00:00.000Z',
};

export const planFiles = (texts, target = {}) =>
  runSteps(
    planImport(
      texts.map((text) => parseTrackerCsv(text, { units: 'metric' })),
      { ...DEFAULT_TARGET, ...target },
    ),
  );
