import { buildActivePregnancy, suggestLastPeriodStart, validatePregnancyInput } from '../setup';
import { buildPregnancy, DUE_DATE, listIssues, TODAY } from './builders';

describe('validatePregnancyInput', () => {
  test('derives the due date from the last period, ignoring the other date', () => {
    const input = {
      method: 'lastPeriodStart',
      lastPeriodStart: '2026-01-01',
      dueDate: '1999-01-01',
      fetusCount: 2,
    } as const;

    expect(validatePregnancyInput(input, TODAY)).toEqual({
      success: true,
      record: { dueDate: DUE_DATE, fetusCount: 2 },
    });
  });

  test.each([
    ['dueDate', '2026-06-07', false],
    ['dueDate', '2026-06-08', true],
    ['dueDate', '2027-04-12', true],
    ['dueDate', '2027-04-13', false],
    ['lastPeriodStart', '2025-08-31', false],
    ['lastPeriodStart', '2025-09-01', true],
    ['lastPeriodStart', '2026-07-06', true],
    ['lastPeriodStart', '2026-07-07', false],
  ] as const)('%s %s is valid: %s', (method, date, isValid) => {
    const result = validatePregnancyInput({ method, [method]: date }, TODAY);

    expect(listIssues(result)).toEqual(isValid ? [] : [`${method}: out_of_range`]);
  });

  test('requires the date of the chosen method', () => {
    const result = validatePregnancyInput({ method: 'lastPeriodStart', dueDate: DUE_DATE }, TODAY);

    expect(listIssues(result)).toEqual(['lastPeriodStart: required']);
  });
});

describe('suggestLastPeriodStart', () => {
  const periods = [{ start: '2026-05-20' }, { start: '2026-04-22' }];

  test('returns the latest period', () => {
    expect(suggestLastPeriodStart(periods, [], TODAY)).toBe('2026-05-20');
  });

  test('omits a period that is too old or that began an earlier pregnancy', () => {
    const ended = buildPregnancy({ dueDate: '2027-02-28', status: 'ended', endedAt: '2026-07-01' });

    expect(suggestLastPeriodStart(periods, [], '2027-07-06')).toBeUndefined();
    expect(suggestLastPeriodStart(periods, [ended], TODAY)).toBeUndefined();
  });
});

describe('buildActivePregnancy', () => {
  const details = { dueDate: DUE_DATE, fetusCount: 2 };

  test('derives one id per user and due date', () => {
    const { id } = buildActivePregnancy('user', details, []);

    expect(buildActivePregnancy('user', { dueDate: DUE_DATE }, []).id).toBe(id);
    expect(buildActivePregnancy('otherUser', details, []).id).not.toBe(id);
  });

  test('updates an active pregnancy that synced while the form was open', () => {
    const active = buildPregnancy({ dueDate: '2026-10-01', heightCm: 167 });

    expect(buildActivePregnancy('user', details, [active])).toEqual({ ...active, ...details });
  });

  test('resumes an archived pregnancy with the same due date', () => {
    const ended = buildPregnancy({ status: 'ended', endedAt: TODAY });
    const resumed = buildActivePregnancy('user', details, [ended]);

    expect(resumed).toMatchObject({ id: ended.id, status: 'active' });
    expect(resumed).not.toHaveProperty('endedAt');
  });

  test('does not overwrite an archived pregnancy whose due date was corrected', () => {
    const { id } = buildActivePregnancy('user', details, []);
    const corrected = buildPregnancy({ id, dueDate: '2026-07-20', status: 'ended' });

    expect(buildActivePregnancy('user', details, [corrected]).id).not.toBe(id);
  });
});
