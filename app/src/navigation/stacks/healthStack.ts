import type { Medicine } from '@moonwren/core';
import { HealthScreen } from '@screens/health/HealthScreen';
import type { HealthSection } from '@screens/health/sections';
import { MedicationScheduleScreen } from '@screens/medications/MedicationScheduleScreen';
import { IllnessSummaryScreen } from '@screens/temperature/IllnessSummaryScreen';
import type { RouteTable } from '../routeTable';

export type HealthParams = {
  Health: { section?: HealthSection } | undefined;
  /** Edits the schedule of `medicine` if it has one, and otherwise creates one. */
  MedicationSchedule: { babyId: string; medicine?: Medicine };
  IllnessSummary: undefined;
};

export const healthRoutes: RouteTable<HealthParams> = {
  Health: { getComponent: () => HealthScreen },
  MedicationSchedule: { getComponent: () => MedicationScheduleScreen, isModal: true },
  IllnessSummary: { getComponent: () => IllnessSummaryScreen },
};
