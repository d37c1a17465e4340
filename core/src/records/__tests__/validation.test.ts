import { applyEditedFields, createRecordId, deriveRecordId, validateRecord } from '..';

const now = '2026-05-01T12:00:00.000Z';

function validateEvent(fields) {
  const common = {
    id: createRecordId(),
    babyId: createRecordId(),
    updatedAt: now,
    deleted: false,
    start: now,
  };
  return validateRecord('babyEvents', { ...common, ...fields }, now);
}

function getIssues(fields) {
  return validateEvent(fields).issues?.map(({ path, code }) => `${path} ${code}`) ?? [];
}

test.each([
  ['feed_bottle', 'amountMl', 1, 400],
  ['pump', 'leftMl', 0, 500],
  ['pump', 'rightMl', 0, 500],
  ['temperature', 'tempC', 34, 43],
  ['growth', 'weightKg', 0.3, 30],
  ['growth', 'heightCm', 30, 120],
  ['growth', 'headCm', 20, 60],
])('%s.%s accepts %s to %s only', (type, field, min, max) => {
  const issues = [min - 0.01, min, max, max + 0.01].map((value) =>
    getIssues({ type, [field]: value }),
  );
  expect(issues).toEqual([[`${field} out_of_range`], [], [], [`${field} out_of_range`]]);
});

test.each([
  [{ start: '2026-05-01T12:10:00.000Z' }, []],
  [{ start: '2026-05-01T12:10:00.001Z' }, ['start in_future']],
  [{ end: '2026-05-01T12:11:00.000Z' }, ['end in_future']],
  [{ end: '2026-05-01T11:59:59.999Z' }, ['end end_before_start']],
  [{ start: '2026-02-30T12:00:00Z' }, ['start invalid']],
  [{ start: undefined }, ['start required']],
  [{ note: 'Łucja 😴' }, []],
  [{ note: 'a\0b' }, ['note invalid_characters']],
  [{ note: '\ud83d' }, ['note invalid_characters']],
])('a sleep with %j has issues %j', (fields, expected) => {
  expect(getIssues({ type: 'sleep', ...fields })).toEqual(expected);
});

test('a note holds up to 4,000 characters', () => {
  expect(getIssues({ type: 'sleep', note: 'a'.repeat(4000) })).toEqual([]);
  expect(getIssues({ type: 'sleep', note: 'a'.repeat(4001) })).toEqual(['note too_long']);
});

test('instants are normalized to UTC with milliseconds', () => {
  expect(validateEvent({ type: 'sleep', start: '2026-05-01T09:30:00+02:00' }).record.start).toBe(
    '2026-05-01T07:30:00.000Z',
  );
});

test('a derived id depends on each name part and its boundaries', () => {
  expect(deriveRecordId('a', 'bc')).toBe(deriveRecordId('a', 'bc'));
  expect(deriveRecordId('a', 'bc')).not.toBe(deriveRecordId('ab', 'c'));
});

test('an edit keeps the fields that another device changed while the form was open', () => {
  const opened = { amountMl: 100, milkType: 'formula' };
  const current = { ...opened, note: 'Spat up' };
  expect(applyEditedFields(opened, { amountMl: 120 }, current)).toStrictEqual({
    amountMl: 120,
    note: 'Spat up',
  });
});
