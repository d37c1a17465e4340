import { isEqual } from 'es-toolkit';
import type { BabyEvent } from '../babies/events';
import type { Baby } from '../babies/schemas';
import { runPhase, visitInSteps, type Steps } from '../export/steps';
import type { Draft } from '../records/collections';
import { deriveRecordId } from '../records/ids';
import { addMilliseconds, FUTURE_TOLERANCE_MS, toLocalInstant, type Instant } from '../time';
import type { ImportedEvent, ImportedRow, SkippedRow, SkipReason, TrackerCsv } from './types';

export interface ImportTarget {
  baby: Pick<Baby, 'id' | 'birthDate'>;
  /** Every event that `baby` has. */
  storedEvents: readonly BabyEvent[];
  now: Instant;
}

export interface ImportPlan {
  newEvents: Draft<BabyEvent>[];
  /** How many of the files' events the baby already has. */
  existingCount: number;
  /** In the order of the files, then of their lines. */
  skippedRows: (SkippedRow & { fileIndex: number })[];
}

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}

function hasFields(stored: BabyEvent, event: ImportedEvent): boolean {
  return Object.entries(event).every(([field, value]) =>
    isEqual(Reflect.get(stored, field), value),
  );
}

/**
 * Returns a function that gives each row of one file its id. Equal rows share an id; rows that
 * differ in what `contentKey` omits, such as seconds, are numbered.
 */
function createIdAllocator(babyId: string) {
  const variantsByKey = new Map<string, Map<string, number>>();
  return ({ contentKey, event }: ImportedRow): string => {
    const variants = variantsByKey.get(contentKey) ?? new Map<string, number>();
    const content = JSON.stringify(event);
    const variantIndex = variants.get(content) ?? variants.size;
    variantsByKey.set(contentKey, variants.set(content, variantIndex));
    return deriveRecordId('import', babyId, contentKey, String(variantIndex));
  };
}

/** Decides which events of `files` to add. It never changes a stored event. */
export function* planImport(
  files: readonly Pick<TrackerCsv, 'rows' | 'skippedRows'>[],
  { baby, storedEvents, now }: ImportTarget,
): Steps<ImportPlan> {
  const phaseCount = files.length + 1;
  const earliestStart = toLocalInstant(baby.birthDate);
  const latestEnd = addMilliseconds(now, FUTURE_TOLERANCE_MS);
  const storedIds = new Set<string | undefined>();
  const storedByStart = new Map<Instant, BabyEvent[]>();
  const indexStoredEvents = visitInSteps(storedEvents, (event) => {
    storedIds.add(event.id);
    appendToGroup(storedByStart, event.start, event);
  });
  yield* runPhase(indexStoredEvents, 0, phaseCount);

  const isStored = ({ event, recordId }: ImportedRow, id: string) =>
    storedIds.has(id) ||
    storedIds.has(recordId) ||
    storedByStart.get(event.start)?.some((stored) => hasFields(stored, event));

  function findTimeViolation({ start, end = start }: ImportedEvent): SkipReason | undefined {
    if (start < earliestStart) {
      return 'before_birth';
    }
    return end > latestEnd ? 'in_future' : undefined;
  }

  const plan: ImportPlan = { newEvents: [], existingCount: 0, skippedRows: [] };
  const visitedIds = new Set<string>();
  for (const [fileIndex, file] of files.entries()) {
    const allocateId = createIdAllocator(baby.id);
    const skippedByLine = new Map(file.skippedRows.map((row) => [row.line, row]));
    const planRows = visitInSteps(file.rows, (row) => {
      const id = allocateId(row);
      const isDuplicate = visitedIds.has(id);
      const reason = isDuplicate ? 'duplicate_row' : findTimeViolation(row.event);
      visitedIds.add(id);
      if (!isDuplicate && isStored(row, id)) {
        plan.existingCount += 1;
      } else if (reason === undefined) {
        plan.newEvents.push({ ...row.event, id, babyId: baby.id });
      } else {
        skippedByLine.set(row.line, { line: row.line, reason });
      }
    });
    yield* runPhase(planRows, fileIndex + 1, phaseCount);
    const skippedRows = Array.from(skippedByLine.values(), (row) => ({ ...row, fileIndex }));
    plan.skippedRows = plan.skippedRows.concat(
      skippedRows.sort((left, right) => left.line - right.line),
    );
  }
  return plan;
}
