import fc from 'fast-check';
import {
  attachKnownDoses,
  findDoseConflicts,
  findUnconfirmedConflicts,
  getMedicineStatus,
  listMedicineStatuses,
} from '..';
import { addMilliseconds } from '../../time';
import { buildDose, buildHistory, buildSchedule, getInstant } from './builders';

const MINUTE_HOURS = 1 / 60;
const PARACETAMOL = { medName: 'Paracetamol' };

const findKinds = (...parameters: Parameters<typeof findDoseConflicts>) =>
  findDoseConflicts(...parameters).map(({ kind }) => kind);
const buildDoses = (medName: string, hours: number[]) =>
  hours.map((hour) => buildDose(medName, hour));

describe('findDoseConflicts', () => {
  test.each([
    ['Calpol', 'Tylenol', 4],
    ['Nurofen', 'Advil', 6],
    ['Zorbex', 'zorbex', 1],
    ['Amoxil', 'Calpol and amoxicillin', 1],
  ])(
    'requires a gap between %s and %s of %d hours, in both directions',
    (firstName, secondName, gapHours) => {
      const history = buildHistory([buildDose(firstName, 0)]);
      for (const sign of [1, -1]) {
        expect(findKinds(buildDose(secondName, sign * (gapHours - MINUTE_HOURS)), history)).toEqual(
          ['tooSoon'],
        );
        expect(findKinds(buildDose(secondName, sign * gapHours), history)).toEqual([]);
      }
    },
  );

  test('ignores another ingredient and the stored version of an edited dose', () => {
    const dose = buildDose('Calpol', 0);
    const history = buildHistory([dose, buildDose('Calprofen', 0)]);
    expect(findKinds({ ...dose, start: getInstant(0.5) }, history)).toEqual([]);
  });

  test.each([
    ['Calpol', [-12, -8, -4, 0]],
    ['Nurofen', [-12, -6, 0]],
  ])('counts %s over a rolling 24 hours, across midnight', (medName, hours) => {
    const history = buildHistory(buildDoses(medName, hours));
    expect(findKinds(buildDose(medName, 12 - MINUTE_HOURS), history)).toEqual(['tooMany']);
    expect(findKinds(buildDose(medName, 12), history)).toEqual([]);
  });

  test('counts later doses when one is backdated before or between them', () => {
    const history = buildHistory(buildDoses('Calpol', [4, 8, 16, 20]));
    expect(findKinds(buildDose('Calpol', 0), history)).toEqual(['tooMany']);
    expect(findKinds(buildDose('Calpol', 12), history)).toEqual(['tooMany']);
    expect(findKinds(buildDose('Calpol', -4), history)).toEqual([]);
  });

  test('allows 2 doses of paracetamol under 3 months', () => {
    const doses = buildDoses('Calpol', [0, 5]);
    const dose = buildDose('Calpol', 10);
    expect(findKinds(dose, buildHistory(doses, [], '2026-03-11'))).toEqual(['tooMany']);
    expect(findKinds(dose, buildHistory(doses, [], '2026-03-10'))).toEqual([]);
  });

  test('applies limits from the label to every brand, until the schedule ends', () => {
    const doses = buildDoses('Calpol', [0, 4, 8, 12]);
    const findWithLabel = (fields: object) =>
      findKinds(
        buildDose('Panadol', 16),
        buildHistory(doses, [
          buildSchedule('Tylenol', {
            kind: 'asNeeded',
            minGapHours: 4,
            maxDoseCount: 5,
            ...fields,
          }),
        ]),
      );
    expect(findWithLabel({})).toEqual([]);
    expect(findWithLabel({ minGapHours: 6 })).toEqual(['tooSoon']);
    expect(findWithLabel({ endDate: '2026-06-09' })).toEqual(['tooMany']);
  });

  test('keeps the default limit under a shorter interval schedule', () => {
    const schedule = buildSchedule('Calpol', { kind: 'interval', intervalHours: 2 });
    expect(
      findKinds(buildDose('Calpol', 3), buildHistory([buildDose('Calpol', 0)], [schedule])),
    ).toEqual(['tooSoon']);
  });

  test('flags a second dose for one set time, but not a late dose before a punctual one', () => {
    const schedules = [buildSchedule('Vitamin D', { kind: 'daily', clockTimes: ['08:00'] })];
    const history = buildHistory([buildDose('Vitamin D', 21)], schedules);
    expect(findKinds(buildDose('Vitamin D', 8), history)).toEqual(['tooSoon']);
    expect(findKinds(buildDose('Vitamin D', 32), history)).toEqual([]);
  });
});

describe('getMedicineStatus', () => {
  test('combines brands into one status', () => {
    const doses = [buildDose('Calpol', -23), buildDose('Tylenol', 0), buildDose('Calpol', -22)];
    expect(listMedicineStatuses(buildHistory(doses), getInstant(1))).toMatchObject([
      { lastDose: doses[1], doseCount: 2, notBefore: getInstant(4) },
    ]);
  });

  test('counts no paracetamol after an 08:00 entry is edited to ibuprofen', () => {
    const dose = buildDose('Paracetamol', 8, { medSetId: 'paracetamol-oral' });
    const history = buildHistory([{ ...dose, medName: 'Ibuprofen' }]);
    expect(getMedicineStatus(PARACETAMOL, history, getInstant(9))).toMatchObject({
      doseCount: 0,
      notBefore: undefined,
    });
    expect(listMedicineStatuses(history, getInstant(9))).toMatchObject([
      { doseCount: 1, notBefore: getInstant(14) },
    ]);
  });

  test('states no interval for a medicine whose limits are unknown', () => {
    const dose = buildDose('Amoxicillin', 0);
    expect(
      getMedicineStatus(dose, buildHistory([dose]), getInstant(0.1)).notBefore,
    ).toBeUndefined();
  });

  test('notBefore is the first instant without a conflict', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -120_000, max: 0 }), { maxLength: 8 }),
        (offsetsSeconds) => {
          const history = buildHistory(
            buildDoses('Calpol', [-1, ...offsetsSeconds.map((seconds) => seconds / 3600)]),
          );
          const { notBefore = '' } = getMedicineStatus(PARACETAMOL, history, getInstant(0));
          expect(findKinds(buildDose('Tylenol', notBefore), history)).toEqual([]);
          expect(
            findKinds(buildDose('Tylenol', addMilliseconds(notBefore, -1)), history),
          ).not.toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('findUnconfirmedConflicts', () => {
  const firstDose = buildDose('Calpol', 0);
  const buildCheckedDose = (hour: number, knownDoses: (typeof firstDose)[]) =>
    attachKnownDoses(buildDose('Tylenol', hour), buildHistory(knownDoses));

  test('reports two doses logged apart once, under the same key on both devices', () => {
    const secondDose = buildCheckedDose(1, []);
    const conflicts = findUnconfirmedConflicts(buildHistory([firstDose, secondDose]));
    expect(conflicts).toMatchObject([{ kind: 'tooSoon', doses: [firstDose, secondDose] }]);
    expect(findUnconfirmedConflicts(buildHistory([secondDose, firstDose]))).toEqual(conflicts);
  });

  test('omits a conflict that was confirmed when saving', () => {
    expect(
      findUnconfirmedConflicts(buildHistory([firstDose, buildCheckedDose(1, [firstDose])])),
    ).toEqual([]);
  });

  test('reports a known dose that another device moved closer', () => {
    const doses = [{ ...firstDose, start: getInstant(3) }, buildCheckedDose(5, [firstDose])];
    expect(findUnconfirmedConflicts(buildHistory(doses))).toHaveLength(1);
  });

  test('reports a daily maximum that only the combined doses exceed', () => {
    const sharedDoses = buildDoses('Calpol', [0, 4, 8]);
    const doses = [
      ...sharedDoses,
      buildCheckedDose(12, sharedDoses),
      buildCheckedDose(17, sharedDoses),
    ];
    expect(findUnconfirmedConflicts(buildHistory(doses))).toMatchObject([
      { kind: 'tooMany', doses },
    ]);
    expect(findUnconfirmedConflicts(buildHistory(doses.slice(1)))).toEqual([]);
  });
});
