/** A long computation that yields its progress, from 0 to 1, wherever its caller may pause it. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 100;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function* visitInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Steps<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_STEP === 0) {
      yield index / items.length;
    }
    visitItem(item);
  }
}

/** Reports the progress of `steps` as phase `phaseIndex` of `phaseCount` equal phases. */
export function* runPhase<Result>(
  steps: Steps<Result>,
  phaseIndex: number,
  phaseCount: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield (phaseIndex + step.value) / phaseCount;
    step = steps.next();
  }
  return step.value;
}
