import { difference } from 'es-toolkit';
import { cloneDeep, get, set } from 'es-toolkit/compat';
import { COLLECTION_NAMES, getCollection } from '../../records';
import { addDays, addMilliseconds, MINUTE_MS } from '../../time';
import { exportBaby, exportCycle, exportPregnancy, SAMPLES } from './samples';

const UNEXPORTED_COLLECTIONS = [
  'users',
  'entitlements',
  'memberships',
  'chatThreads',
  'chatMessages',
];

/** Fields that no user logs. */
const COMMON_INTERNAL_FIELDS = ['id', 'updatedAt', 'deleted', 'userId', 'babyId'];
const INTERNAL_FIELDS = {
  babies: ['ownerId', 'createdFromPregnancyId'],
  babyEvents: ['importedAt', 'knownDoses', 'photoUri'],
  medicationSchedules: ['isLabelConfirmed'],
  milkContainerEvents: ['targetBabyId'],
  dayLogs: ['versions'],
  pregnancies: ['statusRevision'],
};

/** Includes the fields of an array's first element. */
function listFieldPaths(shape, internalFields) {
  return difference(Object.keys(shape), internalFields).flatMap((field) => {
    const elementShape = (shape[field].def.innerType ?? shape[field]).element?.shape;
    return elementShape ? Object.keys(elementShape).map((key) => `${field}.0.${key}`) : [field];
  });
}

const fieldCases = Object.keys(SAMPLES).flatMap((collection) => {
  const { schema } = getCollection(collection);
  const { discriminator } = schema.def;
  const internalFields = [
    discriminator,
    ...COMMON_INTERNAL_FIELDS,
    ...(INTERNAL_FIELDS[collection] ?? []),
  ];
  return (schema.options ?? [schema]).flatMap(({ shape }) =>
    listFieldPaths(shape, internalFields).map((path) => ({
      collection,
      discriminator,
      variant: shape[discriminator]?.value,
      path,
    })),
  );
});

function changeValue(value) {
  if (Array.isArray(value)) {
    return value.slice(1);
  }
  if (typeof value !== 'string') {
    return typeof value === 'number' ? value + 1 : !value;
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return value.includes('T') ? addMilliseconds(value, MINUTE_MS) : addDays(value, 1);
  }
  return `${value}x`;
}

const exportAll = (records) =>
  [exportBaby(records), exportCycle(records), exportPregnancy(records)].join();

function affectsExport({ collection, discriminator, variant, path }) {
  const records = cloneDeep(SAMPLES);
  const index = records[collection].findIndex(
    (record) => record[discriminator] === variant && get(record, path) !== undefined,
  );
  if (index === -1) {
    return false;
  }
  const record = cloneDeep(records[collection][index]);
  records[collection][index] = set(record, path, changeValue(get(record, path)));
  return exportAll(records) !== exportAll(SAMPLES);
}

test('every collection is exported or listed as unexported', () => {
  expect(
    difference(COLLECTION_NAMES, [...Object.keys(SAMPLES), ...UNEXPORTED_COLLECTIONS]),
  ).toEqual([]);
});

test('every schema field is listed as internal, or has a sample value that affects the export', () => {
  expect(fieldCases.map(({ path }) => path)).toContain('segments.0.side');
  expect(fieldCases.filter((fieldCase) => !affectsExport(fieldCase))).toEqual([]);
});
