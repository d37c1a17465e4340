import type { DraftChange, MilkContainer, MilkEvent } from '@moonwren/core';

export function toStashChanges(records: readonly (MilkContainer | MilkEvent)[]): DraftChange[] {
  return records.map((record) =>
    'containerId' in record
      ? { collection: 'milkContainerEvents', record }
      : { collection: 'milkContainers', record },
  );
}
