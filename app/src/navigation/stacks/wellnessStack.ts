import type { PregnancyEventType } from '@moonwren/core';
import { AppointmentSummaryScreen } from '@screens/wellness/AppointmentSummaryScreen';
import { ContractionTimerScreen } from '@screens/wellness/ContractionTimerScreen';
import { KickCounterScreen } from '@screens/wellness/KickCounterScreen';
import type { TrackerType } from '@screens/wellness/presentations';
import { BloodPressureScreen, TrackerScreen } from '@screens/wellness/TrackerScreen';
import { WeightBaselineScreen } from '@screens/wellness/WeightBaselineScreen';
import { WellnessEntryScreen } from '@screens/wellness/WellnessEntryScreen';
import { WellnessScreen } from '@screens/wellness/WellnessScreen';
import type { RouteTable } from '../routeTable';

export type WellnessParams = {
  Wellness: { pregnancyId: string };
  WellnessTracker: { pregnancyId: string; type: TrackerType };
  /** A new entry, or `eventId` to edit. */
  WellnessEntry: { pregnancyId: string; type: PregnancyEventType; eventId?: string };
  WeightBaseline: { pregnancyId: string };
  BloodPressure: { pregnancyId: string };
  KickCounter: { pregnancyId: string };
  ContractionTimer: { pregnancyId: string };
  AppointmentSummary: { pregnancyId: string };
};

export const wellnessRoutes: RouteTable<WellnessParams> = {
  Wellness: { getComponent: () => WellnessScreen },
  WellnessTracker: { getComponent: () => TrackerScreen },
  WellnessEntry: { getComponent: () => WellnessEntryScreen, isModal: true },
  WeightBaseline: { getComponent: () => WeightBaselineScreen, isModal: true },
  BloodPressure: { getComponent: () => BloodPressureScreen },
  KickCounter: { getComponent: () => KickCounterScreen },
  ContractionTimer: { getComponent: () => ContractionTimerScreen },
  AppointmentSummary: { getComponent: () => AppointmentSummaryScreen },
};
