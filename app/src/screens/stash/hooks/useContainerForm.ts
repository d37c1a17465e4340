import {
  convertToMetric,
  createContainerInputSchema,
  createRecordId,
  deriveRecordId,
  validateWithSchema,
  type Instant,
  type MilkContainer,
  type MilkEvent,
  type UnitSystem,
  type ValidationResult,
} from '@moonwren/core';
import { useState } from 'react';
import { useValidatedForm, validateDraft } from '@components/form';
import { useUnits } from '@hooks/useUser';
import { getCurrentInstant } from '@store/clock';

type ContainerValues = MilkContainer & { wasFrozen?: boolean; thawedAt?: Instant };

export interface ContainerRecords {
  container: MilkContainer;
  events: MilkEvent[];
}

const DEFAULT_CONTAINER_ML: Record<UnitSystem, number> = {
  metric: 120,
  imperial: convertToMetric(4, 'flOz'),
};

/** Thawed milk is recorded as frozen milk that left the freezer at `thawedAt`. */
function createThawedRecords(container: MilkContainer, thawedAt: Instant): ContainerRecords {
  const { id: containerId, babyId, updatedAt, initialLocation: location } = container;
  const thaw: MilkEvent = {
    id: deriveRecordId('thaw', containerId),
    babyId,
    containerId,
    start: thawedAt,
    updatedAt,
    deleted: false,
    ...(location === 'fridge' || location === 'room'
      ? { type: 'thaw', location }
      : { type: 'move', location }),
  };
  return { container: { ...container, initialLocation: 'freezer' }, events: [thaw] };
}

export function validateContainerValues(
  values: Partial<ContainerValues>,
  maxMl = Infinity,
): ValidationResult<ContainerRecords> {
  const { wasFrozen, thawedAt: enteredThawedAt, ...draft } = values;
  const now = getCurrentInstant();
  const thawedAt = wasFrozen && draft.initialLocation !== 'freezer' ? enteredThawedAt : undefined;
  const inputSchema = createContainerInputSchema(draft.pumpedAt ?? now, maxMl, now);
  const inputResult = validateWithSchema(inputSchema, { ...draft, thawedAt });
  const result = inputResult.success
    ? validateDraft<MilkContainer>('milkContainers', draft)
    : inputResult;
  if (!result.success) {
    return result;
  }
  const container = result.record;
  const record = thawedAt ? createThawedRecords(container, thawedAt) : { container, events: [] };
  return { success: true, record };
}

export function useContainerForm(
  babyId: string,
  container: MilkContainer | undefined,
  maxMl: number,
) {
  const units = useUnits();
  const [initialValues] = useState<Partial<ContainerValues>>(
    () =>
      container ?? {
        id: createRecordId(),
        babyId,
        initialMl: DEFAULT_CONTAINER_ML[units],
        initialLocation: 'fridge',
        pumpedAt: getCurrentInstant(),
        thawedAt: getCurrentInstant(),
        wasFrozen: false,
      },
  );
  return useValidatedForm<ContainerValues, ContainerRecords>(initialValues, (values) =>
    validateContainerValues(values, maxMl),
  );
}
