import { BloodPressureScreen } from '@screens/wellness/BloodPressureScreen';
import { AppointmentSummaryScreen } from '@screens/wellness/AppointmentSummaryScreen';
import type { RouteTable } from '../routeTable';

export type WellnessParams = {
  BloodPressure: { pregnancyId: string };
  AppointmentSummary: { pregnancyId: string };
};

export const wellnessRoutes: RouteTable<WellnessParams> = {
  BloodPressure: { component: BloodPressureScreen },
  AppointmentSummary: { component: AppointmentSummaryScreen },
};
