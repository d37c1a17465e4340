import {
  findTooth,
  listEruptions,
  listNextTeeth,
  PRIMARY_TEETH,
  supersedeEarlierEruptions,
  teethingSchema,
  validateTeethingEvent,
} from '..';

function createEvent(id, day, fields = {}) {
  return { id, babyId: 'baby', type: 'teething', start: `2026-03-${day}T12:00:00.000Z`, ...fields };
}

function listNextCodes(eruptedCodes) {
  const events = eruptedCodes.map((tooth) => createEvent(tooth, 10, { tooth }));
  return listNextTeeth(listEruptions(events)).map(({ code }) => code);
}

test.each([
  ['centralIncisor', 'upper', '51', '61', 8, 12],
  ['lateralIncisor', 'upper', '52', '62', 9, 13],
  ['canine', 'upper', '53', '63', 16, 22],
  ['firstMolar', 'upper', '54', '64', 13, 19],
  ['secondMolar', 'upper', '55', '65', 25, 33],
  ['centralIncisor', 'lower', '81', '71', 6, 10],
  ['lateralIncisor', 'lower', '82', '72', 10, 16],
  ['canine', 'lower', '83', '73', 17, 23],
  ['firstMolar', 'lower', '84', '74', 14, 18],
  ['secondMolar', 'lower', '85', '75', 23, 31],
])('%s, %s: right %s, left %s, %i to %i months', (kind, jaw, rightCode, leftCode, min, max) => {
  const expected = { kind, jaw, usualMonths: { min, max } };
  expect(findTooth(rightCode)).toMatchObject({ ...expected, side: 'right' });
  expect(findTooth(leftCode)).toMatchObject({ ...expected, side: 'left' });
});

test('the schema rejects a permanent tooth, and fever as a symptom', () => {
  expect(teethingSchema.shape.tooth.safeParse('11').success).toBe(false);
  expect(teethingSchema.shape.symptoms.safeParse(['fever']).success).toBe(false);
});

test('a tooth logged twice counts once, at its earliest date, in any input order', () => {
  const events = [
    createEvent('late', 20, { tooth: '71' }),
    createEvent('symptoms', 10, { symptoms: ['drooling'] }),
    createEvent('b', 15, { tooth: '81' }),
    createEvent('a', 15, { tooth: '81' }),
    createEvent('early', 12, { tooth: '71' }),
  ];
  for (const input of [events, [...events].reverse()]) {
    expect(listEruptions(input)).toMatchObject([
      { ordinal: 1, event: { id: 'early' } },
      { ordinal: 2, event: { id: 'a' } },
    ]);
  }
});

test.each([
  [[], ['71', '81']],
  [['71'], ['81']],
  [['51'], ['71', '81']],
  [
    ['71', '81'],
    ['51', '61'],
  ],
  ['51 52 61 62 71 72 81 82'.split(' '), ['54', '64']],
  [PRIMARY_TEETH.map(({ code }) => code), []],
])('after %j the next teeth are %j', (eruptedCodes, expectedCodes) => {
  expect(listNextCodes(eruptedCodes)).toEqual(expectedCodes);
});

test('a corrected date supersedes earlier duplicates and keeps their details', () => {
  const corrected = createEvent('corrected', 20, { tooth: '71' });
  const events = [
    createEvent('corrected', 10, { tooth: '71' }),
    createEvent('bare', 11, { tooth: '71' }),
    createEvent('detailed', 12, { tooth: '71', note: 'Sharp' }),
    createEvent('later', 21, { tooth: '71' }),
    createEvent('otherTooth', 11, { tooth: '81' }),
    createEvent('otherBaby', 11, { tooth: '71', babyId: 'twin' }),
  ];
  expect(supersedeEarlierEruptions(corrected, events)).toEqual([
    createEvent('bare', 11, { tooth: '71', deleted: true }),
    createEvent('detailed', 12, { note: 'Sharp' }),
  ]);
  expect(supersedeEarlierEruptions(createEvent('a', 20), [createEvent('b', 10)])).toEqual([]);
});

test.each([
  [11, { tooth: '71' }, undefined],
  [10, { tooth: '71' }, 'before_birth'],
  [12, { symptoms: ['chewing'] }, undefined],
  [12, { note: 'Red gum' }, undefined],
  [12, { note: ' ', symptoms: [] }, 'details_required'],
])('day %i with %j has issue %s', (day, fields, expectedCode) => {
  const { issues } = validateTeethingEvent(createEvent('a', day, fields), '2026-03-11');
  expect(issues?.[0].code).toBe(expectedCode);
});
