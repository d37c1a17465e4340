import {
  createBabyChanges,
  createRecordId,
  findTwins,
  toLocalInstant,
  validateBabyDetails,
  type Baby,
  type BabyEventOf,
} from '../..';

const now = '2026-03-10T08:00:00.000Z';
const details = {
  id: createRecordId(),
  name: 'Ada',
  birthDate: '2026-03-01',
  sex: 'female',
} as const;
const storedMeasurement: BabyEventOf<'growth'> = {
  id: createRecordId(),
  babyId: details.id,
  type: 'growth',
  start: '2026-03-01T05:00:00.000Z',
  weightKg: 3.5,
  note: 'At the hospital',
  updatedAt: now,
  deleted: false,
};

beforeEach(() => setTimeZone('UTC'));

describe('createBabyChanges', () => {
  test('saves the baby alone if nothing was measured', () => {
    expect(createBabyChanges(details, now)).toEqual([{ collection: 'babies', record: details }]);
  });

  test.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])(
    'dates the measurement of a baby born minutes ago on the birth date, not in the future, in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const savedAt = toLocalInstant(details.birthDate, '00:20');
      const [babyChange, eventChange] = createBabyChanges({ ...details, weightKg: 3.5 }, savedAt);

      expect(babyChange?.record).toEqual(details);
      expect(eventChange?.record).toMatchObject({ type: 'growth', weightKg: 3.5, start: savedAt });
    },
  );

  test('leaves an unchanged measurement alone', () => {
    const changes = createBabyChanges(
      { ...details, name: 'Eve', weightKg: 3.5 },
      now,
      storedMeasurement,
    );

    expect(changes).toHaveLength(1);
  });

  test('moves the measurement with a corrected birth date', () => {
    const editedDetails = { ...details, birthDate: '2026-03-03', weightKg: 3.5 };

    expect(createBabyChanges(editedDetails, now, storedMeasurement)[1]?.record).toEqual({
      ...storedMeasurement,
      start: '2026-03-03T12:00:00.000Z',
    });
  });

  test('deletes the measurement when its only value is cleared', () => {
    expect(createBabyChanges(details, now, storedMeasurement)[1]?.record.deleted).toBe(true);
  });
});

test.each([
  [{ name: '  ' }, 'name', 'required'],
  [{ birthDate: '2026-03-11' }, 'birthDate', 'in_future'],
  [{ weightKg: 3520 }, 'weightKg', 'out_of_range'],
  [{ gestationDays: 100 }, 'gestationDays', 'out_of_range'],
])('validateBabyDetails rejects %o', (fields, path, code) => {
  expect(validateBabyDetails({ ...details, ...fields }, now)).toMatchObject({
    issues: [{ path, code }],
  });
});

test('findTwins accepts a birth across midnight, but not a sibling or another owner’s baby', () => {
  const buildBaby = (fields: Partial<Baby>) =>
    ({ ...details, id: createRecordId(), ownerId: 'owner', ...fields }) as Baby;
  const baby = buildBaby({});
  const twin = buildBaby({ birthDate: '2026-03-02' });
  const others = [buildBaby({ birthDate: '2024-03-01' }), buildBaby({ ownerId: 'other' })];

  expect(findTwins(baby, [baby, twin, ...others])).toEqual([twin]);
});
