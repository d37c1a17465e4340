import type { BabyEvent } from '../babies/events';
import type { Baby } from '../babies/schemas';
import type { MedicationSchedule } from '../medications/schemas';
import type { MilkContainer, MilkEvent } from '../stash/schemas';
import { isRunningTimer } from '../sync/timerRules';
import { toLocalDate, type Instant } from '../time';
import type { UnitSystem } from '../units';
import { getBabyEventCells } from './babyEventCells';
import { summarizeBabyCells } from './babySummary';
import { formatGestationDays, formatKeyword, getTimeCells } from './cells';
import { BABY_COLUMNS, type BabyCells } from './columns';
import { createInstantFilter, overlapsDates, type ExportRange } from './range';
import { getContainerCells, getMilkEventCells } from './stashCells';
import type { Steps } from './steps';
import { writeCsv, type ExportedCsv } from './table';

interface BabyExport {
  baby: Baby;
  events: readonly BabyEvent[];
  schedules: readonly MedicationSchedule[];
  containers: readonly MilkContainer[];
  milkEvents: readonly MilkEvent[];
  range: ExportRange;
  units: UnitSystem;
  getAuthorName(authorId: string | undefined): string;
}

function describeSchedule(schedule: MedicationSchedule): string {
  switch (schedule.kind) {
    case 'daily':
      return `Daily at ${schedule.clockTimes.join(', ')}`;
    case 'interval':
      return `Every ${schedule.intervalHours} h`;
    case 'asNeeded':
      return `As needed, at least ${schedule.minGapHours} h apart, up to ${schedule.maxDoseCount} in 24 h`;
  }
}

function getScheduleCells(schedule: MedicationSchedule): BabyCells {
  return {
    ...getTimeCells(schedule.startedAt),
    entry: 'Medicine schedule',
    medicine: schedule.medName,
    medicineId: schedule.medSetId,
    dose: schedule.dose,
    schedule: describeSchedule(schedule),
    scheduleEnd: schedule.endDate,
    hasReminders: schedule.hasReminders,
  };
}

/** Writes the records of `baby` that overlap `range`, oldest first. */
export function writeBabyCsv(input: BabyExport): Steps<ExportedCsv> {
  const { baby, range, getAuthorName } = input;
  const overlapsRange = createInstantFilter(range);
  const containersById = new Map(input.containers.map((container) => [container.id, container]));

  const createRow = (
    { id, authorId }: { id: string; authorId?: string },
    start: Instant,
    getRecordCells: () => BabyCells,
  ) => ({
    sortKey: start,
    getCells: (): BabyCells => {
      const recordCells = getRecordCells();
      return {
        id,
        author: getAuthorName(authorId),
        baby: baby.name,
        birthDate: baby.birthDate,
        sex: formatKeyword(baby.sex),
        gestation: baby.gestationDays && formatGestationDays(baby.gestationDays),
        summary: summarizeBabyCells(recordCells, input.units),
        ...recordCells,
      };
    },
  });

  const rows = [
    ...input.events
      .filter((event) =>
        overlapsRange(event.start, isRunningTimer(event) ? undefined : (event.end ?? event.start)),
      )
      .map((event) => createRow(event, event.start, () => getBabyEventCells(event))),
    ...input.schedules
      .filter(({ startedAt, endDate }) => overlapsDates(range, toLocalDate(startedAt), endDate))
      .map((schedule) => createRow(schedule, schedule.startedAt, () => getScheduleCells(schedule))),
    ...input.containers
      .filter(({ pumpedAt }) => overlapsRange(pumpedAt, pumpedAt))
      .map((container) =>
        createRow(container, container.pumpedAt, () => getContainerCells(container)),
      ),
    ...input.milkEvents
      .filter(({ start }) => overlapsRange(start, start))
      .map((event) =>
        createRow(event, event.start, () => getMilkEventCells(event, containersById)),
      ),
  ];
  return writeCsv(BABY_COLUMNS, rows, input.units);
}
