import { validateRecord } from '../../records';
import { addDays } from '../../time';
import {
  createBirthChanges,
  getBirthGestationDays,
  isBirthNear,
  validateBirth,
  type Birth,
} from '../birth';
import {
  buildPregnancy,
  buildRecord,
  DUE_DATE,
  listIssues,
  listRecords,
  NOW,
  TODAY,
} from './builders';

const TWINS: Birth = {
  birthDate: '2026-07-05',
  newborns: [
    { name: 'Ben', sex: 'male', weightKg: 0.95 },
    { name: 'ada', sex: 'female', weightKg: 0.9, heightCm: 35, headCm: 24 },
  ],
};

function getDateAt(gestationDays) {
  return addDays('2026-01-01', gestationDays);
}

describe('createBirthChanges', () => {
  const pregnancy = buildPregnancy({ fetusCount: 2 });
  const records = { pregnancies: [pregnancy], pregnancyEvents: [] };
  const changes = createBirthChanges(pregnancy, TWINS, records, NOW);

  test('creates valid babies with their gestation and measurements, and archives the pregnancy', () => {
    const babies = listRecords(changes, 'babies');
    const shared = {
      birthDate: '2026-07-05',
      gestationDays: 185,
      createdFromPregnancyId: pregnancy.id,
    };

    expect(babies).toMatchObject([
      { name: 'ada', ...shared },
      { name: 'Ben', ...shared },
    ]);
    expect(listRecords(changes, 'babyEvents')).toMatchObject([
      { type: 'growth', babyId: babies[0].id, weightKg: 0.9, heightCm: 35, headCm: 24 },
      { type: 'growth', babyId: babies[1].id, weightKg: 0.95 },
    ]);
    expect(listRecords(changes, 'pregnancies')).toEqual([
      { ...pregnancy, status: 'born', endedAt: '2026-07-05' },
    ]);
    expect(
      changes.flatMap(({ collection, record }) =>
        listIssues(validateRecord(collection, buildRecord(record), NOW)),
      ),
    ).toEqual([]);
  });

  test('a second device writes the same records, in whichever order the twins were entered', () => {
    const reversed = { ...TWINS, newborns: [...TWINS.newborns].reverse() };

    expect(createBirthChanges(pregnancy, reversed, records, NOW)).toEqual(changes);
  });

  test('ids differ between babies of one name, between pregnancies and after a resumption', () => {
    const unnamed = {
      ...TWINS,
      newborns: TWINS.newborns.map((newborn) => ({ ...newborn, name: 'Baby' })),
    };
    const ids = [pregnancy, buildPregnancy(), { ...pregnancy, statusRevision: 2 }]
      .flatMap((source) =>
        createBirthChanges(source, unnamed, { ...records, pregnancies: [] }, NOW),
      )
      .map(({ record }) => record.id);

    expect(new Set(ids).size).toBe(12);
  });

  test('stops a running contraction and leaves a stopped one unchanged', () => {
    const start = '2026-07-05T03:00:00.000Z';
    const running = buildRecord({ type: 'contraction', pregnancyId: pregnancy.id, start });
    const pregnancyEvents = [running, { ...running, id: 'stopped', end: start }];

    expect(
      listRecords(
        createBirthChanges(pregnancy, TWINS, { ...records, pregnancyEvents }, NOW),
        'pregnancyEvents',
      ),
    ).toEqual([{ ...running, end: NOW, needsReview: true }]);
  });

  test('archives every active pregnancy and no other', () => {
    const duplicate = buildPregnancy();
    const pregnancies = [pregnancy, duplicate, buildPregnancy({ status: 'ended' })];

    expect(
      listRecords(
        createBirthChanges(pregnancy, TWINS, { ...records, pregnancies }, NOW),
        'pregnancies',
      ),
    ).toMatchObject([
      { id: pregnancy.id, status: 'born' },
      { id: duplicate.id, status: 'born' },
    ]);
  });
});

test.each([
  [153, undefined],
  [154, 154],
  [314, 314],
  [315, undefined],
])('a birth on day %i has gestationDays %s', (dayCount, expected) => {
  expect(getBirthGestationDays(DUE_DATE, getDateAt(dayCount))).toBe(expected);
});

test.each([
  [undefined, 251, false],
  [undefined, 252, true],
  [2, 223, false],
  [2, 224, true],
])('isBirthNear with fetusCount %s on day %i is %s', (fetusCount, dayCount, expected) => {
  expect(isBirthNear(buildPregnancy({ fetusCount }), getDateAt(dayCount))).toBe(expected);
});

test.each([
  [{ birthDate: TODAY }, []],
  [{ birthDate: '2026-07-07' }, ['birthDate: in_future']],
  [{ birthDate: '2025-12-31' }, ['birthDate: before_pregnancy']],
  [{ newborns: [] }, ['newborns: required']],
  [
    { newborns: [TWINS.newborns[0], { name: ' ', weightKg: 2400 }] },
    ['newborns.1.name: required', 'newborns.1.sex: required', 'newborns.1.weightKg: out_of_range'],
  ],
])('validateBirth with %j reports %j', (fields, expected) => {
  expect(listIssues(validateBirth({ ...TWINS, ...fields }, DUE_DATE, TODAY))).toEqual(expected);
});
