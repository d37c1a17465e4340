import { addMilliseconds, MINUTE_MS } from '../../time';
import { createPregnancyDeduplicationChanges } from '../duplicates';
import { mergePregnancies, stampPregnancy } from '../merge';
import { buildPregnancy, buildRecord, NOW, TODAY } from './builders';

function editPregnancy(previous, minuteOffset, fields) {
  const updatedAt = addMilliseconds(NOW, minuteOffset * MINUTE_MS);
  return stampPregnancy(previous, { ...previous, ...fields, updatedAt });
}

describe('mergePregnancies', () => {
  const original = buildPregnancy();

  test.each([
    { status: 'born', endedAt: TODAY },
    { status: 'ended', endedAt: TODAY },
    { status: 'ended', endedAt: TODAY, deleted: true },
  ])('%j survives a later edit on a device that missed it', (statusFields) => {
    const archived = editPregnancy(original, 1, statusFields);
    const edited = editPregnancy(original, 2, { heightCm: 170 });
    const merged = mergePregnancies(archived, edited);

    expect(merged).toMatchObject({ ...statusFields, heightCm: 170 });
    expect(Date.parse(merged.updatedAt)).toBeGreaterThan(Date.parse(edited.updatedAt));
    expect(mergePregnancies(edited, archived)).toEqual(merged);
    expect(mergePregnancies(merged, edited)).toBe(merged);
  });

  test('an undo makes the pregnancy active again', () => {
    const ended = editPregnancy(original, 1, { status: 'ended', endedAt: TODAY });
    const resumed = editPregnancy(ended, 2, { status: 'active', endedAt: undefined });

    expect(mergePregnancies(ended, resumed)).toBe(resumed);
  });

  test('without statusRevision the later updatedAt wins', () => {
    const born = { ...original, status: 'born' };
    const later = { ...original, updatedAt: addMilliseconds(NOW, 1) };

    expect(mergePregnancies(born, later)).toBe(later);
    expect(mergePregnancies(later, born)).toBe(later);
  });
});

describe('createPregnancyDeduplicationChanges', () => {
  const first = buildPregnancy({ id: 'a', heightCm: 167 });
  const second = buildPregnancy({
    id: 'b',
    dueDate: '2026-10-10',
    updatedAt: addMilliseconds(NOW, 1),
  });
  const archived = buildPregnancy({ id: 'c', status: 'born' });
  const events = ['a', 'b', 'c'].map((pregnancyId) => buildRecord({ pregnancyId, start: NOW }));

  test('keeps the lowest id, the latest fields and every event', () => {
    const changes = createPregnancyDeduplicationChanges([second, archived, first], events);

    expect(changes).toEqual([
      { collection: 'pregnancies', record: { ...second, id: 'a', heightCm: 167 } },
      { collection: 'pregnancyEvents', record: { ...events[1], pregnancyId: 'a' } },
      { collection: 'pregnancies', record: { ...second, deleted: true } },
    ]);
    expect(createPregnancyDeduplicationChanges([first, second], events)).toEqual(changes);
  });

  test('changes nothing with one active pregnancy', () => {
    expect(createPregnancyDeduplicationChanges([first, archived], events)).toEqual([]);
  });
});
