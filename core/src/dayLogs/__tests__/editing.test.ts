import {
  applyDayLogEdits,
  combineDayLogsByDate,
  createEmptyDayLog,
  getSeverity,
  isDayLogEmpty,
  revertDayLogEdits,
  setSymptom,
  toggleSymptom,
} from '../editing';

const EMPTY_LOG = createEmptyDayLog('user', '2026-07-06');

test('the id depends only on the user and the date', () => {
  expect(createEmptyDayLog('user', '2026-07-06').id).toBe(EMPTY_LOG.id);
  expect(createEmptyDayLog('user', '2026-07-07').id).not.toBe(EMPTY_LOG.id);
  expect(createEmptyDayLog('other', '2026-07-06').id).not.toBe(EMPTY_LOG.id);
});

test('a symptom starts mild, keeps its severity when added again, and toggles off', () => {
  expect(getSeverity(toggleSymptom(EMPTY_LOG, 'nausea'), 'nausea')).toBe('mild');
  const dayLog = setSymptom(EMPTY_LOG, 'nausea', 'strong');
  expect(setSymptom(dayLog, 'nausea')).toEqual(dayLog);
  expect(isDayLogEmpty(dayLog)).toBe(false);
  expect(isDayLogEmpty(toggleSymptom(dayLog, 'nausea'))).toBe(true);
});

test('an urgent symptom is not labeled mild by default', () => {
  expect(toggleSymptom(EMPTY_LOG, 'chest_pain')).toMatchObject({
    symptoms: ['chest_pain'],
    severities: [],
  });
});

test('only the edited fields and symptoms overwrite a version that synced meanwhile', () => {
  const opened = { ...EMPTY_LOG, symptoms: ['nausea', 'cramps'], mood: 3, energy: 3 };
  const edited = { ...opened, symptoms: ['nausea', 'fatigue'], mood: undefined };
  const current = setSymptom({ ...opened, energy: 5, note: 'Synced' }, 'heartburn', 'strong');
  expect(applyDayLogEdits(opened, edited, current)).toStrictEqual({
    ...EMPTY_LOG,
    symptoms: ['nausea', 'heartburn', 'fatigue'],
    severities: [{ symptom: 'heartburn', severity: 'strong' }],
    energy: 5,
    note: 'Synced',
  });
});

describe('Undo', () => {
  const saved = setSymptom(EMPTY_LOG, 'nausea');

  test('of the first save deletes the log, unless another device has added to it', () => {
    expect(revertDayLogEdits(undefined, saved, saved).deleted).toBe(true);
    expect(revertDayLogEdits(undefined, saved, { ...saved, note: 'Synced' })).toEqual({
      ...EMPTY_LOG,
      note: 'Synced',
      deleted: false,
    });
  });

  test('of a deletion restores the content', () => {
    expect(revertDayLogEdits(saved, { ...saved, deleted: true }, undefined)).toEqual({
      ...saved,
      deleted: false,
    });
  });
});

test('several logs of one date combine under the last updated id', () => {
  const earlier = {
    ...EMPTY_LOG,
    id: 'a',
    updatedAt: '2026-07-06T08:00:00.000Z',
    symptoms: ['nausea'],
    mood: 1,
    note: 'First',
  };
  const later = {
    ...EMPTY_LOG,
    id: 'b',
    updatedAt: '2026-07-06T09:00:00.000Z',
    symptoms: ['cramps'],
    mood: 4,
  };
  const previousDay = { ...later, id: 'c', date: '2026-07-05' };
  expect(combineDayLogsByDate([later, previousDay, earlier])).toEqual([
    previousDay,
    { ...later, symptoms: ['nausea', 'cramps'], note: 'First' },
  ]);
});
