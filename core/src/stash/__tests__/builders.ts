import { addMilliseconds, createRecordId, HOUR_MS, StashIndex, sumRemainingMl } from '../..';

export const BABY_ID = createRecordId();
export const TWIN_ID = createRecordId();

export function getInstant(hours) {
  return addMilliseconds('2026-03-10T00:00:00.000Z', hours * HOUR_MS);
}

export function buildRecord(fields) {
  return {
    id: createRecordId(),
    babyId: BABY_ID,
    updatedAt: getInstant(0),
    deleted: false,
    ...fields,
  };
}

export function buildContainer(initialMl, initialLocation = 'fridge', hours = 0, fields = {}) {
  return buildRecord({ initialMl, initialLocation, pumpedAt: getInstant(hours), ...fields });
}

export function buildMilkEvent({ id, babyId }, hours, type, fields = {}) {
  return buildRecord({ containerId: id, babyId, start: getInstant(hours), type, ...fields });
}

export function buildCombine(source, target, hours) {
  return buildMilkEvent(source, hours, 'combine', {
    targetId: target.id,
    targetBabyId: target.babyId,
  });
}

/** An in-memory store of stash records in which the last saved version wins. */
export function createStore(...initialRecords) {
  const records = new Map();
  const index = new StashIndex();
  function saveRecords(changedRecords) {
    changedRecords.forEach((record) => records.set(record.id, record));
    const liveRecords = [...records.values()].filter(({ deleted }) => !deleted);
    index.replaceRecords(
      liveRecords.filter((record) => 'initialMl' in record),
      liveRecords.filter((record) => 'containerId' in record),
      liveRecords.filter(({ type }) => type === 'pump'),
    );
  }
  saveRecords(initialRecords);
  return {
    index,
    saveRecords,
    getTotalMl: () => sumRemainingMl(index.listActiveStates()),
    listRemainingMl: (...containers) => containers.map(({ id }) => index.getState(id)?.remainingMl),
  };
}
