import type { BabyEventType } from '@moonwren/core';
import { babyCarePresentations } from '@screens/babyCare/presentations';
import { growthPresentations } from '@screens/growth/presentations';
import { medicationsPresentations } from '@screens/medications/presentations';
import { photosPresentations } from '@screens/photos/presentations';
import { pumpingPresentations } from '@screens/pumping/presentations';
import { teethingPresentations } from '@screens/teething/presentations';
import { temperaturePresentations } from '@screens/temperature/presentations';
import type { EventPresentation, EventPresentations } from './types';

const presentations: EventPresentations<BabyEventType> = {
  ...babyCarePresentations,
  ...growthPresentations,
  ...medicationsPresentations,
  ...photosPresentations,
  ...pumpingPresentations,
  ...teethingPresentations,
  ...temperaturePresentations,
};

export function getEventPresentation<Type extends BabyEventType>(
  type: Type,
): EventPresentation<Type> {
  return presentations[type];
}
