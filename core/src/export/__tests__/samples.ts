import Papa from 'papaparse';
import { createRecordId } from '../../records';
import { writeBabyCsv, writeCycleCsv, writePregnancyCsv } from '..';
import { runSteps } from '../steps';

const start = '2026-03-02T08:00:00.000Z';
const end = '2026-03-02T08:20:30.500Z';

export const buildRecord = (fields) => ({
  id: createRecordId(),
  updatedAt: start,
  deleted: false,
  ...fields,
});

export const baby = buildRecord({
  name: 'Łucja',
  birthDate: '2025-11-20',
  sex: 'female',
  gestationDays: 250,
});
export const pregnancy = buildRecord({
  dueDate: '2026-06-01',
  status: 'born',
  endedAt: '2026-05-28',
  fetusCount: 2,
  prePregnancyWeightKg: 62,
  heightCm: 168,
});

const buildBabyRecord = (fields) =>
  buildRecord({ babyId: baby.id, authorId: createRecordId(), ...fields });
export const buildEvent = (fields) => buildBabyRecord({ start, ...fields });

const segments = [
  { side: 'left', start, end: '2026-03-02T08:07:00.000Z' },
  { side: 'right', start: '2026-03-02T08:10:00.000Z', end },
];
const medicine = { medName: 'Vitamin D', medSetId: 'vitamin-d', dose: '6 drops' };
const container = buildBabyRecord({
  pumpedAt: start,
  initialMl: 120,
  initialLocation: 'fridge',
  label: 'Daycare',
  sessionId: createRecordId(),
});

/** For each exported collection, a record of every variant with every exported field. */
export const SAMPLES = {
  babies: [baby],
  babyEvents: [
    { type: 'feed_breast', side: 'right', segments, needsReview: true },
    { type: 'feed_bottle', amountMl: 120, milkType: 'breast_milk' },
    { type: 'sleep', needsReview: true },
    { type: 'diaper', diaper: 'both', stoolColor: 'green' },
    { type: 'growth', weightKg: 5.8, heightCm: 60.5, headCm: 40 },
    { type: 'pump', side: 'right', segments, leftMl: 60, rightMl: 0, needsReview: true },
    { type: 'pump', amountMl: 95, isPowerPump: true },
    { type: 'medication', ...medicine },
    { type: 'temperature', tempC: 38, method: 'rectal', symptoms: ['runnyNose', 'cough'] },
    { type: 'teething', tooth: '71', symptoms: ['drooling', 'soreGums'] },
    { type: 'photo', category: 'rash' },
  ].map((fields) => buildEvent({ end, note: 'A note', ...fields })),
  medicationSchedules: [
    { kind: 'daily', clockTimes: ['08:00', '20:00'] },
    { kind: 'interval', intervalHours: 8 },
    { kind: 'asNeeded', minGapHours: 4, maxDoseCount: 5, isLabelConfirmed: true },
  ].map((fields) =>
    buildBabyRecord({
      ...medicine,
      startedAt: start,
      endDate: '2026-03-09',
      hasReminders: true,
      ...fields,
    }),
  ),
  milkContainers: [container],
  milkContainerEvents: [
    { type: 'draw', amountMl: 50, feedId: createRecordId() },
    { type: 'discard', amountMl: 10 },
    { type: 'move', location: 'freezer' },
    { type: 'thaw', location: 'room' },
    { type: 'combine', targetId: createRecordId(), targetBabyId: baby.id },
    { type: 'acknowledge', overdrawnMl: 5 },
  ].map((fields) => buildEvent({ containerId: container.id, ...fields })),
  cycleSettings: [buildRecord({ avgCycleLen: 29, avgPeriodLen: 4 })],
  periods: [buildRecord({ start: '2026-03-01', end: '2026-03-05' })],
  dayLogs: [
    buildRecord({
      date: '2026-03-02',
      flow: 'light',
      symptoms: ['cramps', '__proto__'],
      severities: [{ symptom: 'cramps', severity: 'strong' }],
      mood: 2,
      energy: 3,
      productivity: 4,
      note: 'A note',
    }),
  ],
  pregnancies: [pregnancy],
  pregnancyEvents: [
    { type: 'water', glassCount: 2 },
    { type: 'sleep', durationMinutes: 450 },
    { type: 'activity', activityKind: 'swim', durationMinutes: 30 },
    { type: 'vitamin' },
    { type: 'weight', weightKg: 68.0388555 },
    { type: 'blood_pressure', systolicMmHg: 120, diastolicMmHg: 80 },
    { type: 'glucose', glucoseMmolL: 5.3, timing: 'fasting' },
    { type: 'kick_count', end, kickCount: 10, hasMovementChanged: true, needsReview: true },
    { type: 'contraction', end, needsReview: true },
    { type: 'question', text: 'Can I fly?', isAnswered: true },
  ].map((fields) => buildRecord({ pregnancyId: pregnancy.id, start, note: 'A note', ...fields })),
};

const DEFAULT_OPTIONS = {
  range: {},
  units: 'metric',
  glucoseUnit: 'mmolL',
  today: '2026-12-01',
  getAuthorName: (authorId) => authorId,
  getSymptomLabel: (symptom) => symptom,
};

export const exportBaby = (records, options = {}) =>
  runSteps(
    writeBabyCsv({
      ...DEFAULT_OPTIONS,
      baby: records.babies?.[0] ?? baby,
      events: records.babyEvents ?? [],
      schedules: records.medicationSchedules ?? [],
      containers: records.milkContainers ?? [],
      milkEvents: records.milkContainerEvents ?? [],
      ...options,
    }),
  ).content;

export const exportCycle = ({ cycleSettings, periods, dayLogs }, options = {}) =>
  runSteps(
    writeCycleCsv({ ...DEFAULT_OPTIONS, settings: cycleSettings[0], periods, dayLogs, ...options }),
  ).content;

export const exportPregnancy = ({ pregnancies, pregnancyEvents, dayLogs }, options = {}) =>
  runSteps(
    writePregnancyCsv({
      ...DEFAULT_OPTIONS,
      pregnancy: pregnancies[0],
      events: pregnancyEvents,
      dayLogs,
      ...options,
    }),
  ).content;

export const readRows = (content) =>
  Papa.parse(content, { header: true, skipEmptyLines: true }).data;
